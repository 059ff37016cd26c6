import { memo } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
  value: number;
  max: number;
}

export default memo(function ProgressBar({ label, value, max }: Props) {
  const percent = max > 0 ? Math.round((100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-rule"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
});
