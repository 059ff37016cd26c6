import { memo } from 'react';
import { View } from 'react-native';
import BottleStatusTag from '../../../components/BottleStatusTag';
import Button from '../../../components/Button';
import Swatch from '../../../components/Swatch';
import Typography from '../../../components/Typography';
import { formatPaintOrigin, getCoverage } from '../../../domain/bottle';
import { type ShoppingItem, formatProjectNeed } from '../../../domain/shoppingList';

const MAX_PROJECT_NAME_COUNT = 2;

interface Props {
  item: ShoppingItem;
  onMarkBought: (item: ShoppingItem) => void;
}

export default memo(function ShoppingRow({ item, onMarkBought }: Props) {
  return (
    <View className="flex-row items-center gap-3 border-b border-rule py-2.5">
      <Swatch hex={item.swatchHex} coverage={getCoverage(item)} />
      <View className="flex-1 gap-0.5">
        <Typography variant="label">{item.name}</Typography>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <BottleStatusTag status={item.status} />
          <Typography variant="detail" className="shrink">
            {formatPaintOrigin(item)}
          </Typography>
        </View>
        {item.projectNames.length > 0 && (
          <Typography variant="smallLabel" color="accent">
            {formatProjectNeed(item.projectNames, MAX_PROJECT_NAME_COUNT)}
          </Typography>
        )}
      </View>
      <Button
        label="Bought"
        accessibleName={`Bought ${item.name}`}
        variant="secondary"
        onPress={() => onMarkBought(item)}
      />
    </View>
  );
});
