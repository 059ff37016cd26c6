import { View } from 'react-native';
import RecipeSwatch from '../../../components/RecipeSwatch';
import Typography from '../../../components/Typography';
import type { Recipe } from '../../../domain/recipe';
import { listRecipeChanges } from '../../../domain/recipeChanges';
import { formatRecipeSummary } from '../../../domain/recipeLines';

interface Props {
  recipe: Recipe;
  currentLayer: Recipe | null;
}

export default function RecipeDifference({ recipe, currentLayer }: Props) {
  const changes = currentLayer ? listRecipeChanges(recipe, currentLayer) : [];
  if (currentLayer && changes.length === 0) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-3 rounded-medium bg-caution-tint p-3">
      {currentLayer && <RecipeSwatch recipe={currentLayer} size="dot" />}
      <View className="flex-1">
        <Typography variant="smallLabel" color="caution">
          {currentLayer ? `Changed since: ${changes.join(', ')}` : 'Not in today’s scheme'}
        </Typography>
        {currentLayer && (
          <Typography variant="detail" color="body">
            Today: {formatRecipeSummary(currentLayer)}
          </Typography>
        )}
      </View>
    </View>
  );
}
