import { View } from 'react-native';
import Typography from '../../components/Typography';
import type { Recipe } from '../../domain/recipe';
import { formatCount, joinDetails } from '../../domain/text';

interface Props {
  recipe: Recipe;
  isLarge?: boolean;
}

export default function RecipeNotes({ recipe, isLarge = false }: Props) {
  const { coats, brush, dilution, technique } = recipe;
  const noteVariant = isLarge ? 'largeBody' : 'detail';
  return (
    <View className="gap-1">
      <Typography variant={isLarge ? 'largeLabel' : 'smallLabel'}>
        {joinDetails(formatCount(coats, 'coat'), brush)}
      </Typography>
      {dilution !== '' && <Typography variant={noteVariant}>{`Dilution: ${dilution}`}</Typography>}
      {technique !== '' && <Typography variant={noteVariant}>{technique}</Typography>}
    </View>
  );
}
