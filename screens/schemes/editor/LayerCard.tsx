import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import RecipeSwatch from '../../../components/RecipeSwatch';
import Tag from '../../../components/Tag';
import Typography from '../../../components/Typography';
import type { Bottle } from '../../../domain/bottle';
import type { LayerRecipe } from '../../../domain/recipe';
import { formatDrops, formatRecipeSummary } from '../../../domain/recipeLines';
import { formatEnumLabel, joinDetails } from '../../../domain/text';
import { useDropLabel } from '../../../hooks/useSettings';
import type { StackNavigation } from '../../../navigation/types';
import StockWarningChips from '../StockWarningChips';

export interface StockWarning {
  layer: LayerRecipe;
  bottle: Bottle;
}

interface Props {
  layer: LayerRecipe;
  onOpenMenu: (layer: LayerRecipe) => void;
  onOpenWarning: (warning: StockWarning) => void;
}

export default memo(function LayerCard({ layer, onOpenMenu, onOpenWarning }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const dropLabel = useDropLabel();
  const details = joinDetails(
    layer.title,
    layer.scaledTotalDrops !== null && formatDrops(layer.scaledTotalDrops, dropLabel),
    layer.predictedHex === null && 'No estimate',
  );
  return (
    <Card>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          testID="layer-card"
          onPress={() =>
            navigation.navigate('LayerEditor', { schemeId: layer.schemeId, layerId: layer.id })
          }
          className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
        >
          <RecipeSwatch recipe={layer} />
          <View className="flex-1 gap-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Tag label={formatEnumLabel(layer.type)} />
              <Typography variant="detail" className="max-w-full">
                {layer.area}
              </Typography>
            </View>
            <Typography variant="label">{formatRecipeSummary(layer)}</Typography>
            {details !== '' && <Typography variant="detail">{details}</Typography>}
            {layer.technique !== '' && (
              <Typography variant="detail" numberOfLines={1}>
                {layer.technique}
              </Typography>
            )}
          </View>
        </Pressable>
        <View>
          <IconButton
            icon={Ellipsis}
            iconSize={18}
            label={`Options for layer ${layer.position + 1}`}
            onPress={() => onOpenMenu(layer)}
          />
          <Sortable.Handle>
            <View
              testID="layer-drag-handle"
              className="h-touch w-touch items-center justify-center"
            >
              <Icon source={GripVertical} color="muted" />
            </View>
          </Sortable.Handle>
        </View>
      </View>
      <StockWarningChips mix={layer} onPress={bottle => onOpenWarning({ layer, bottle })} />
    </Card>
  );
});
