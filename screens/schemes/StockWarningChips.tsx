import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';
import Tag from '../../components/Tag';
import Typography from '../../components/Typography';
import { type Bottle, isInStock } from '../../domain/bottle';
import { type Mix, listMixBottles } from '../../domain/recipe';
import { formatEnumLabel } from '../../domain/text';

interface Props {
  mix: Mix<Bottle>;
  onPress: (bottle: Bottle) => void;
}

/** A warning for each bottle of the mix that is empty or on the wishlist. */
export default function StockWarningChips({ mix, onPress }: Props) {
  const missingBottles = listMixBottles([mix]).filter(bottle => !isInStock(bottle));
  return missingBottles.map(bottle => (
    <Pressable
      key={bottle.id}
      role="button"
      onPress={() => onPress(bottle)}
      className="mx-3 min-h-touch flex-row items-center gap-3 border-t border-rule py-1 active:opacity-60"
    >
      <View className="flex-1 items-start">
        <Tag
          icon={TriangleAlert}
          tone="danger"
          label={`${formatEnumLabel(bottle.status)}: ${bottle.name}`}
        />
      </View>
      <Typography variant="smallLabel" color="accent">
        Replace
      </Typography>
    </Pressable>
  ));
}
