import { View } from 'react-native';
import Typography from '../../../components/Typography';
import { formatPaintOrigin } from '../../../domain/bottle';
import type { Recipe } from '../../../domain/recipe';
import { formatDrops, formatParts, getRecipeLines } from '../../../domain/recipeLines';
import { joinDetails } from '../../../domain/text';
import { useDropLabel } from '../../../hooks/useSettings';

interface Props {
  recipe: Recipe;
}

export default function RecordedMix({ recipe }: Props) {
  const dropLabel = useDropLabel();
  return (
    <View className="border-t border-rule">
      {getRecipeLines(recipe).map(({ name, bottle, parts, drops }, index) => {
        const origin = bottle ? formatPaintOrigin(bottle) : '';
        return (
          <View
            key={index}
            className="flex-row flex-wrap items-center gap-x-3 border-b border-rule py-2"
          >
            <View className="max-w-full grow basis-28">
              <Typography color="strong">{bottle?.name ?? name}</Typography>
              {origin !== '' && <Typography variant="detail">{origin}</Typography>}
            </View>
            <Typography variant="smallLabel" className="max-w-full">
              {joinDetails(formatParts(parts), drops !== null && formatDrops(drops, dropLabel))}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}
