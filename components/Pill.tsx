import clsx from 'clsx';
import { type LayoutChangeEvent, Pressable, View } from 'react-native';
import Typography from './Typography';

interface Props {
  label: string;
  onPress: () => void;
  /** Omit for a pill that is a plain button and not one of a set of choices. */
  isSelected?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export default function Pill({ label, onPress, isSelected, onLayout }: Props) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      className="min-h-touch min-w-touch max-w-64 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 items-center justify-center rounded-full border px-4',
          isSelected ? 'border-strong bg-strong' : 'border-rule bg-card',
        )}
      >
        <Typography variant="smallLabel" color={isSelected ? 'page' : 'body'} numberOfLines={1}>
          {label}
        </Typography>
      </View>
    </Pressable>
  );
}
