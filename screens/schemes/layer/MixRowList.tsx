import { useState } from 'react';
import { View } from 'react-native';
import Card from '../../../components/Card';
import Typography from '../../../components/Typography';
import { useFeedback } from '../../../contexts/FeedbackContext';
import type { Bottle } from '../../../domain/bottle';
import { substituteBottle } from '../../../domain/mixEdits';
import type { MixIngredient } from '../../../domain/recipe';
import { useReplaceBottleInLayers } from '../../../hooks/useBottles';
import RanOutSheet, { type ReplacementScope } from '../../mixes/RanOutSheet';
import PaintChooserSheet from '../../paints/chooser/PaintChooserSheet';
import StockWarningChips from '../StockWarningChips';
import MixRowEditor from './MixRowEditor';
import { type MixRow, getRowName } from './mixRows';
import type { MixEditor } from './useMixEditor';

interface Props {
  schemeId: string;
  mixEditor: MixEditor;
}

export default function MixRowList({
  schemeId,
  mixEditor: { rows, mix, bottleIds, isValid, actions },
}: Props) {
  const { showToast } = useFeedback();
  const replaceInStoredLayers = useReplaceBottleInLayers();
  const [missingBottle, setMissingBottle] = useState<Bottle | null>(null);
  const [replacedRow, setReplacedRow] = useState<MixRow | null>(null);

  function openSubstitutes(bottle: Bottle) {
    if (isValid) {
      setMissingBottle(bottle);
    } else {
      showToast({ message: 'Correct the parts first.', isError: true });
    }
  }

  function replaceBottle(
    bottleId: string,
    substitutes: MixIngredient<Bottle>[],
    scope: ReplacementScope,
  ) {
    const replaceInDraft = () => {
      actions.editMix(current => substituteBottle(current, bottleId, substitutes));
      setMissingBottle(null);
    };
    if (scope === 'layer') {
      replaceInDraft();
    } else {
      replaceInStoredLayers.run(
        { bottleId, substitutes, layerFilter: { schemeId } },
        { onSuccess: replaceInDraft },
      );
    }
  }

  if (rows.length === 0) {
    return null;
  }
  return (
    <View className="gap-1.5">
      <Typography variant="overline">Paints · Parts</Typography>
      <Card>
        {rows.map((row, index) => (
          <MixRowEditor
            key={row.key}
            row={row}
            actions={actions}
            hasDivider={index > 0}
            onChooseBottle={setReplacedRow}
          />
        ))}
        <StockWarningChips mix={mix} onPress={openSubstitutes} />
      </Card>
      {replacedRow && (
        <PaintChooserSheet
          title={`Replace ${getRowName(replacedRow)}`}
          purpose={replacedRow.isAdditive ? 'additive' : 'paint'}
          excludedBottleIds={bottleIds}
          onChoose={bottle => actions.updateRow(replacedRow.key, { bottle, label: '' })}
          onClose={() => setReplacedRow(null)}
        />
      )}
      {missingBottle && (
        <RanOutSheet
          bottle={missingBottle}
          onReplace={(substitutes, scope) => replaceBottle(missingBottle.id, substitutes, scope)}
          onClose={() => setMissingBottle(null)}
        />
      )}
    </View>
  );
}
