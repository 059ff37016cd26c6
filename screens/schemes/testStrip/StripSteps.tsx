import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import ColorField from '../../../components/ColorField';
import EstimateCaveat from '../../../components/EstimateCaveat';
import { useServiceContext } from '../../../contexts/ServicesContext';
import { getColorDistance } from '../../../domain/colorDistance';
import { parseHex } from '../../../domain/hex';
import type { TestStripStep } from '../../../domain/mixing';
import { getInputError, hexSchema } from '../../../domain/validation';
import StripStepRow from './StripStepRow';

function findNearestIndex(steps: readonly TestStripStep[], targetHex: string): number {
  const distances = steps.map(step => getColorDistance(step.hex, targetHex));
  return distances.indexOf(Math.min(...distances));
}

interface Props {
  steps: TestStripStep[];
  onChoose: (step: TestStripStep) => void;
}

export default function StripSteps({ steps, onChoose }: Props) {
  const { Gradient } = useServiceContext().platform;
  const [targetText, setTargetText] = useState<string | null>(null);
  const targetHex = parseHex(targetText ?? '');
  const nearestIndex = targetHex === null ? -1 : findNearestIndex(steps, targetHex);
  return (
    <View className="gap-2">
      <View className="h-8 overflow-hidden rounded-full border border-swatch">
        <Gradient colors={steps.map(step => step.hex)} style={StyleSheet.absoluteFill} />
      </View>
      <EstimateCaveat />
      {targetText === null ? (
        <Button
          variant="text"
          icon={Crosshair}
          label="Compare with a target color"
          onPress={() => setTargetText('')}
          className="-mx-2 -my-1 self-start"
        />
      ) : (
        <ColorField
          label="Target color"
          text={targetText}
          onChangeText={setTargetText}
          error={targetText === '' ? undefined : getInputError(hexSchema, targetText)}
        />
      )}
      <View>
        {steps.map((step, index) => (
          <StripStepRow
            key={index}
            step={step}
            targetHex={targetHex}
            isNearest={index === nearestIndex}
            onPress={() => onChoose(step)}
          />
        ))}
      </View>
    </View>
  );
}
