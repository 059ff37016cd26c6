import clsx from 'clsx';
import { View } from 'react-native';
import { describeColor } from '../domain/colorName';

const SIZE_CLASSES = {
  thin: 'h-5 rounded-full border',
  medium: 'h-10 rounded-medium border',
  thumbnail: 'h-10 w-20 rounded-medium border',
  cover: 'h-20 border-b',
};

interface Props {
  /** Null is a layer without an estimate. */
  hexes: readonly (string | null)[];
  size?: keyof typeof SIZE_CLASSES;
}

export default function SwatchBand({ hexes, size = 'medium' }: Props) {
  const colorNames = hexes.map(hex => (hex === null ? 'no estimate' : describeColor(hex)));
  return (
    <View
      accessible
      role="img"
      aria-label={`Colors: ${colorNames.join(', ') || 'none'}`}
      className={clsx('flex-row overflow-hidden border-swatch bg-well', SIZE_CLASSES[size])}
    >
      {hexes.map((hex, index) => (
        <View key={index} style={{ flex: 1, backgroundColor: hex ?? 'transparent' }} />
      ))}
    </View>
  );
}
