import clsx from 'clsx';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Droplets from 'lucide-react-native/icons/droplets';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { View } from 'react-native';
import InlineError from '../../../components/InlineError';
import ListRow from '../../../components/ListRow';
import MenuSheet from '../../../components/MenuSheet';
import MixLineSwatch from '../../../components/MixLineSwatch';
import StepperInput from '../../../components/StepperInput';
import { formatPaintOrigin } from '../../../domain/bottle';
import { MAX_PARTS } from '../../../domain/layer';
import { joinDetails } from '../../../domain/text';
import { type MixRow, getPartsError, getRowName } from './mixRows';
import type { MixEditor } from './useMixEditor';

interface Props {
  row: MixRow;
  actions: MixEditor['actions'];
  hasDivider: boolean;
  onChooseBottle: (row: MixRow) => void;
}

export default memo(function MixRowEditor({ row, actions, hasDivider, onChooseBottle }: Props) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getRowName(row);
  const partsError = getPartsError(row);
  const updateRow = (changes: Partial<MixRow>) => actions.updateRow(row.key, changes);
  const removeRow = () => actions.removeRow(row.key);

  return (
    <View className={clsx('mx-3 border-rule', hasDivider && 'border-t', partsError && 'pb-2')}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <View className="grow basis-40">
          <ListRow
            leading={<MixLineSwatch line={row} />}
            title={name}
            subtitle={joinDetails(
              row.bottle && formatPaintOrigin(row.bottle),
              row.isAdditive && 'Not in the estimate',
            )}
            hasDivider={false}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
        <View className="py-1.5">
          <StepperInput
            label={`Parts of ${name}`}
            inputMode="decimal"
            min={1}
            max={MAX_PARTS}
            text={row.partsText}
            onChangeText={partsText => updateRow({ partsText })}
            removal={{ label: `Remove ${name}`, onPress: removeRow }}
          />
        </View>
      </View>
      <InlineError message={partsError} />
      {isMenuOpen && (
        <MenuSheet
          title={name}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              icon: ArrowLeftRight,
              title: 'Use another bottle',
              onPress: () => onChooseBottle(row),
            },
            row.bottle !== null && {
              icon: Droplets,
              title: row.isAdditive ? 'Make it a paint' : 'Make it an additive',
              subtitle: 'Additives stay out of the estimate',
              onPress: () =>
                updateRow({ isAdditive: !row.isAdditive, partsText: row.partsText || '1' }),
            },
            {
              icon: Trash,
              title: 'Remove from this layer',
              isDestructive: true,
              onPress: removeRow,
            },
          ]}
        />
      )}
    </View>
  );
});
