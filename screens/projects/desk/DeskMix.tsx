import { View } from 'react-native';
import Card from '../../../components/Card';
import EstimateCaveat from '../../../components/EstimateCaveat';
import RecipeSwatch from '../../../components/RecipeSwatch';
import { type LayerRecipe, type Recipe, listMixBottles } from '../../../domain/recipe';
import { getMeasuredParts, getRecipeLines } from '../../../domain/recipeLines';
import { useDropLabel } from '../../../hooks/useSettings';
import DeskMixLine from './DeskMixLine';

interface Props {
  recipe: Recipe;
  /** Supplies today's stock, which a frozen recipe does not hold. */
  currentLayer: LayerRecipe | null;
}

export default function DeskMix({ recipe, currentLayer }: Props) {
  const dropLabel = useDropLabel();
  const lines = getRecipeLines(recipe);
  const hasRatio = getMeasuredParts(recipe).length > 1;
  const bottles = currentLayer ? listMixBottles([currentLayer]) : [];
  if (lines.length === 0) {
    return null;
  }
  return (
    <Card className="px-3.5 py-1">
      {recipe.ingredients.length > 0 && (
        <View className="gap-2 pt-2.5">
          <RecipeSwatch recipe={recipe} size="banner" />
          <EstimateCaveat />
        </View>
      )}
      {lines.map((line, index) => (
        <DeskMixLine
          key={index}
          line={line}
          status={bottles.find(bottle => bottle.id === line.bottle?.id)?.status}
          dropLabel={dropLabel}
          hasRatio={hasRatio}
          hasDivider={index < lines.length - 1}
        />
      ))}
    </Card>
  );
}
