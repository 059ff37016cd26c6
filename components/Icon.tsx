import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from '../theme/colors';

export type IconSource = LucideIcon;

interface Props {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

export default memo(function Icon({ source: Source, color = 'strong', size = 20 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
});
