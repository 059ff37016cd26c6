import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import type { Bottle } from '../../../domain/bottle';
import { isColorless } from '../../../domain/paintKind';
import { MAX_MIX_ROW_COUNT, type MixAdditive } from '../../../domain/recipe';
import PaintChooserSheet from '../../paints/chooser/PaintChooserSheet';
import AdditiveLabelPills from './AdditiveLabelPills';
import { createMixRow } from './mixRows';
import type { MixEditor } from './useMixEditor';

interface Props {
  mixEditor: MixEditor;
}

export default function AddRowButtons({ mixEditor: { mix, bottleIds, actions } }: Props) {
  const [purpose, setPurpose] = useState<'paint' | 'additive' | null>(null);
  const isAdditive = purpose === 'additive';

  function addLabeledAdditive(additive: Pick<MixAdditive, 'label' | 'parts'>) {
    actions.addRow(createMixRow(additive, true));
    setPurpose(null);
  }

  function addBottle(bottle: Bottle) {
    actions.addRow(createMixRow({ bottle, parts: 1 }, isAdditive || isColorless(bottle)));
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="dashed"
        icon={Plus}
        label="Paint"
        accessibleName="Add paint"
        isDisabled={mix.ingredients.length >= MAX_MIX_ROW_COUNT}
        onPress={() => setPurpose('paint')}
        className="flex-1"
      />
      <Button
        variant="dashed"
        icon={Plus}
        label="Additive"
        accessibleName="Add additive"
        isDisabled={mix.additives.length >= MAX_MIX_ROW_COUNT}
        onPress={() => setPurpose('additive')}
        className="flex-1"
      />
      {purpose && (
        <PaintChooserSheet
          title={isAdditive ? 'Add an additive' : 'Add a paint'}
          purpose={purpose}
          excludedBottleIds={bottleIds}
          renderHeader={
            isAdditive
              ? query => <AdditiveLabelPills query={query} onChoose={addLabeledAdditive} />
              : undefined
          }
          onChoose={addBottle}
          onClose={() => setPurpose(null)}
        />
      )}
    </View>
  );
}
