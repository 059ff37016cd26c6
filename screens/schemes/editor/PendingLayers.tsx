import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import HorizontalScroll from '../../../components/HorizontalScroll';
import IconButton from '../../../components/IconButton';
import MixLineSwatch from '../../../components/MixLineSwatch';
import Typography from '../../../components/Typography';
import { getLayerTitle } from '../../../domain/layer';
import type { RecipeDraft } from '../../../domain/recipe';
import { formatMix, getMixLines } from '../../../domain/recipeLines';

interface Props {
  recipes: RecipeDraft[];
  onRemove: (index: number) => void;
}

/** The layers picked so far, newest first so that the last pick is always in view. */
export default function PendingLayers({ recipes, onRemove }: Props) {
  const cards = recipes.map((recipe, index) => (
    <View
      key={index}
      className="flex-row items-center gap-2 rounded-medium border border-rule bg-card py-1 pl-1.5"
    >
      {getMixLines(recipe).map(line => (
        <MixLineSwatch key={line.name} line={line} />
      ))}
      <View className="max-w-44">
        <Typography variant="smallLabel" color="strong" numberOfLines={1}>
          {index + 1}. {formatMix(recipe)}
        </Typography>
        <Typography variant="detail" numberOfLines={1}>
          {getLayerTitle(recipe)}
        </Typography>
      </View>
      <IconButton
        icon={X}
        iconSize={16}
        label={`Remove layer ${index + 1}`}
        onPress={() => onRemove(index)}
      />
    </View>
  ));
  return (
    <View className="min-h-14 justify-center">
      {cards.length > 0 ? (
        <HorizontalScroll>{cards.reverse()}</HorizontalScroll>
      ) : (
        <Typography variant="detail">
          Tap paints in the order you use them. Each becomes a layer. Change the area as you go.
        </Typography>
      )}
    </View>
  );
}
