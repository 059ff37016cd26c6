import { Pressable, View } from 'react-native';
import Swatch from '../../../components/Swatch';
import Tag from '../../../components/Tag';
import Typography from '../../../components/Typography';
import type { TestStripStep } from '../../../domain/mixing';

interface Props {
  step: TestStripStep;
  targetHex: string | null;
  isNearest: boolean;
  onPress: () => void;
}

export default function StripStepRow({
  step: { partsA, partsB, hex },
  targetHex,
  isNearest,
  onPress,
}: Props) {
  return (
    <Pressable
      role="button"
      testID="test-strip-step"
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-3 active:opacity-60"
    >
      <View className="w-1/3 flex-row gap-0.5">
        <View className="flex-[3]">
          <Swatch size="bar" hex={hex} />
        </View>
        {targetHex !== null && (
          <View className="flex-1">
            <Swatch size="bar" hex={targetHex} />
          </View>
        )}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1">
        <View className="grow items-start">
          <Typography variant="label">{(100 * partsB) / (partsA + partsB)}% B</Typography>
          {isNearest && <Tag tone="accent" label="Nearest" />}
        </View>
        <Typography variant="detail">
          {partsA} : {partsB}
        </Typography>
        <Typography variant="detail" className="min-w-[68px] text-right">
          {hex}
        </Typography>
      </View>
    </Pressable>
  );
}
