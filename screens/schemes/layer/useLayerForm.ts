import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { type LayerFields, type LayerScaling, layerFieldsSchema } from '../../../domain/layer';
import { guessLayerType } from '../../../domain/layerDefaults';
import { EMPTY_RECIPE_DRAFT, type LayerRecipe } from '../../../domain/recipe';
import { useSaveLayer } from '../../../hooks/useLayers';
import { useMixEditor } from './useMixEditor';

/** Scaling is not part of the form: its sheet saves at once. */
const layerFormSchema = z.omit(layerFieldsSchema, { targetDrops: true, lossPercent: true });

type FormFields = z.output<typeof layerFormSchema>;

interface SaveOptions {
  scaling?: LayerScaling;
  onSaved?: () => void;
}

/** `coats` is text, as its field is, so that retyping the same number is not an edit. */
function toFormValues(fields: FormFields) {
  return { ...layerFormSchema.parse(fields), coats: String(fields.coats) };
}

/** A new layer keeps the previous layer's area. */
function createNewLayerFields(layers: readonly LayerRecipe[]): LayerFields {
  const area = layers.at(-1)?.area ?? '';
  return { ...EMPTY_RECIPE_DRAFT, area, type: guessLayerType(null, area, layers) };
}

export function useLayerForm(schemeId: string, layerId: string, layers: readonly LayerRecipe[]) {
  const { showToast } = useFeedback();
  const saveLayer = useSaveLayer();
  const storedLayer = layers.find(layer => layer.id === layerId);
  const [defaultValues] = useState(() => toFormValues(storedLayer ?? createNewLayerFields(layers)));
  const form = useForm({ resolver: zodResolver(layerFormSchema), defaultValues });
  const { targetDrops, lossPercent } = storedLayer ?? EMPTY_RECIPE_DRAFT;
  const storedScaling = { targetDrops, lossPercent };
  const mixEditor = useMixEditor(storedLayer ?? EMPTY_RECIPE_DRAFT);

  function reportInvalidFields() {
    showToast({ message: 'Correct the marked fields, then save.', isError: true });
  }

  function saveDraft({ scaling = storedScaling, onSaved }: SaveOptions = {}) {
    const saveFields = (fields: FormFields) => {
      const onSuccess = () => {
        form.reset(toFormValues(fields));
        onSaved?.();
      };
      saveLayer.run(
        { schemeId, layerId, recipe: { ...fields, ...scaling, ...mixEditor.mix } },
        { onSuccess },
      );
    };
    void form.handleSubmit(
      mixEditor.isValid ? saveFields : reportInvalidFields,
      reportInvalidFields,
    )();
  }

  return {
    form,
    mixEditor,
    scaling: storedScaling,
    isStored: storedLayer !== undefined,
    isDirty: form.formState.isDirty || mixEditor.isDirty,
    saveDraft,
  };
}

export type LayerDraft = ReturnType<typeof useLayerForm>;
export type LayerFormControl = LayerDraft['form']['control'];
