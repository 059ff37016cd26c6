import { memo } from 'react';
import FormStepperField from '../../../components/FormStepperField';
import FormTextField from '../../../components/FormTextField';
import { MAX_COATS } from '../../../domain/layer';
import { useLayerSuggestionsQuery } from '../../../hooks/useLayers';
import type { LayerFormControl } from './useLayerForm';

interface Props {
  control: LayerFormControl;
}

export default memo(function LayerDetailFields({ control }: Props) {
  const suggestions = useLayerSuggestionsQuery().data;
  return (
    <>
      <FormTextField
        control={control}
        name="area"
        label="Area"
        placeholder="e.g. cloak"
        suggestions={suggestions?.areas}
      />
      <FormTextField
        control={control}
        name="brush"
        label="Brush"
        placeholder="e.g. size 1 round"
        suggestions={suggestions?.brushes}
      />
      <FormStepperField control={control} name="coats" label="Coats" min={1} max={MAX_COATS} />
      <FormTextField control={control} name="title" label="Title" placeholder="Optional" />
      <FormTextField
        control={control}
        name="technique"
        label="Technique note"
        placeholder="e.g. upper folds only"
        multiline
      />
      <FormTextField
        control={control}
        name="dilution"
        label="Dilution note"
        placeholder="e.g. like skim milk"
      />
    </>
  );
});
