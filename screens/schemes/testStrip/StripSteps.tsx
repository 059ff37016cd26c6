import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import EstimateCaveat from '../../../components/EstimateCaveat';
import { useServiceContext } from '../../../contexts/ServicesContext';
import { findNearestByColor } from '../../../domain/colorDistance';
import { parseHex } from '../../../domain/hex';
import type { TestStripStep } from '../../../domain/mixing';
import TargetColorField from '../../mixes/TargetColorField';
import StripStepRow from './StripStepRow';

interface Props {
  steps: TestStripStep[];
  onChoose: (step: TestStripStep) => void;
}

export default function StripSteps({ steps, onChoose }: Props) {
  const { Gradient } = useServiceContext().platform;
  const [targetText, setTargetText] = useState<string | null>(null);
  const targetHex = parseHex(targetText ?? '');
  const [nearest] = targetHex ? findNearestByColor(targetHex, steps, step => step.hex, 1) : [];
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
        <TargetColorField label="Target color" text={targetText} onChangeText={setTargetText} />
      )}
      <View>
        {steps.map((step, index) => (
          <StripStepRow
            key={index}
            step={step}
            targetHex={targetHex}
            isNearest={step === nearest?.item}
            onPress={() => onChoose(step)}
          />
        ))}
      </View>
    </View>
  );
}
