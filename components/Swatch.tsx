import clsx from 'clsx';
import CircleSlash from 'lucide-react-native/icons/circle-slash-2';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Coverage } from '../domain/bottle';
import { describeSwatch } from '../domain/colorName';
import Icon, { type IconSource } from './Icon';

const SIZE_CLASSES = {
  dot: 'h-6 w-6 rounded-full',
  small: 'h-10 w-10 rounded-[12px]',
  medium: 'h-12 w-12 rounded-medium',
  bar: 'h-10 w-full rounded-small',
  banner: 'h-16 w-full rounded-medium',
  large: 'h-24 w-full rounded-medium',
};

/** Polygons in a unit square: a lighter half for transparent paint, a sheen for metallic. */
const COVERAGE_MARKS = {
  transparent: '0,1 1,0 1,1',
  metallic: '0,0.72 0.72,0 1,0 0,1',
};

interface Props {
  hex: string | null;
  coverage?: Coverage;
  size?: keyof typeof SIZE_CLASSES;
  /** Shown and announced when `hex` is null. */
  emptyIcon?: IconSource;
  emptyLabel?: string;
}

export default memo(function Swatch({
  hex,
  coverage = 'opaque',
  size = 'medium',
  emptyIcon = CircleSlash,
  emptyLabel = 'No swatch',
}: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={hex === null ? emptyLabel : describeSwatch(hex, coverage)}
      className={clsx(
        'items-center justify-center overflow-hidden border border-swatch',
        SIZE_CLASSES[size],
      )}
      style={{ backgroundColor: hex ?? 'transparent' }}
    >
      {hex === null && <Icon source={emptyIcon} color="muted" size={16} />}
      {hex !== null && coverage !== 'opaque' && (
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Polygon points={COVERAGE_MARKS[coverage]} fill="#E8E8E8" fillOpacity={0.55} />
        </Svg>
      )}
    </View>
  );
});
