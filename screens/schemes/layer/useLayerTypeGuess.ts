import { useCallback, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { guessLayerTypeFromLabel } from '../../../domain/additiveLabels';
import { guessLayerType } from '../../../domain/layerDefaults';
import type { LayerRecipe } from '../../../domain/recipe';
import type { LayerDraft } from './useLayerForm';

/**
 * Derives a new layer's type from its first row and its area, in whichever order they are entered.
 * Returns a function that disables the guess, for when the type is chosen manually.
 */
export function useLayerTypeGuess(
  { form: { control, setValue }, mixEditor, isStored }: LayerDraft,
  layers: readonly LayerRecipe[],
): () => void {
  const [isEnabled, setIsEnabled] = useState(true);
  const area = useWatch({ control, name: 'area' });
  const [firstRow] = mixEditor.rows;
  const guessedType =
    guessLayerTypeFromLabel(firstRow?.label ?? '') ??
    guessLayerType(firstRow?.bottle ?? null, area, layers);

  useEffect(() => {
    if (isEnabled && !isStored) {
      setValue('type', guessedType);
    }
  }, [guessedType, isEnabled, isStored, setValue]);

  return useCallback(() => setIsEnabled(false), []);
}
