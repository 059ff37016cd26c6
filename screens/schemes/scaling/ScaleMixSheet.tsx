import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ScrollContent from '../../../components/ScrollContent';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import { type LayerScaling, lossPercentSchema } from '../../../domain/layer';
import { parseDecimal } from '../../../domain/numbers';
import type { Mix } from '../../../domain/recipe';
import { getMeasuredParts } from '../../../domain/recipeLines';
import { isRatioExact, scaleMix } from '../../../domain/scaling';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { getInputError } from '../../../domain/validation';
import { useSettingsQuery } from '../../../hooks/useSettings';
import DropCounts from './DropCounts';
import RoundingNotice from './RoundingNotice';

const DEFAULT_TARGET_DROPS = 30;

interface Props {
  mix: Mix;
  scaling: LayerScaling;
  onSave: (scaling: LayerScaling) => void;
  onClose: () => void;
}

export default function ScaleMixSheet({ mix, scaling, onSave, onClose }: Props) {
  const { defaultLossPercent, dropLabel } = useSettingsQuery().data ?? DEFAULT_SETTINGS;
  const [targetText, setTargetText] = useState(String(scaling.targetDrops ?? DEFAULT_TARGET_DROPS));
  const [lossText, setLossText] = useState(String(scaling.lossPercent ?? defaultLossPercent));

  const targetDrops = parseDecimal(targetText);
  const lossPercent = parseDecimal(lossText.replace(/%\s*$/, ''));
  const parts = getMeasuredParts(mix);
  const result = scaleMix(targetDrops, lossPercent, parts);
  const lossError = getInputError(lossPercentSchema, lossPercent);
  const targetError = 'error' in result && result.error !== lossError ? result.error : undefined;

  return (
    <Sheet
      title="Scale mix"
      onClose={onClose}
      footer={
        <Button
          label="Save to layer"
          isDisabled={'error' in result}
          onPress={() => onSave({ targetDrops, lossPercent })}
        />
      }
    >
      <ScrollContent>
        <View className="flex-row flex-wrap gap-3">
          <TextField
            label={`Target ${dropLabel}`}
            inputMode="numeric"
            selectTextOnFocus
            value={targetText}
            onChangeText={setTargetText}
            error={targetError}
            className="grow basis-28"
          />
          <TextField
            label="Loss allowance %"
            inputMode="decimal"
            selectTextOnFocus
            value={lossText}
            onChangeText={setLossText}
            error={lossError}
            className="grow basis-36"
          />
        </View>
        <DropCounts mix={mix} batch={'error' in result ? null : result} dropLabel={dropLabel} />
        {'total' in result && !isRatioExact(result.total, parts) && (
          <RoundingNotice
            targetDrops={targetDrops}
            lossPercent={lossPercent}
            parts={parts}
            onUseTarget={target => setTargetText(String(target))}
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
