import { View } from 'react-native';
import type { GradientProps } from '../../platform/ports';

export default function Gradient({ colors, style }: GradientProps) {
  const background = `linear-gradient(to right, ${colors.join(', ')})`;
  return (
    <View style={style}>
      <div data-testid="gradient" style={{ flex: 1, borderRadius: 'inherit', background }} />
    </View>
  );
}
