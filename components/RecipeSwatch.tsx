import type { ComponentProps } from 'react';
import { type Recipe, getMixCoverage } from '../domain/recipe';
import Swatch from './Swatch';

interface Props extends Pick<ComponentProps<typeof Swatch>, 'size'> {
  recipe: Pick<Recipe, 'predictedHex' | 'ingredients'>;
}

export default function RecipeSwatch({ recipe, size }: Props) {
  return (
    <Swatch
      hex={recipe.predictedHex}
      coverage={getMixCoverage(recipe)}
      size={size}
      emptyLabel="No estimate"
    />
  );
}
