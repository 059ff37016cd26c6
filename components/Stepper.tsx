import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clampNumber, roundToHundredths } from '../domain/numbers';
import IconButton from './IconButton';

interface Props {
  /** Completes the buttons' names: "Increase {label}". */
  label: string;
  /** NaN steps to `min`. */
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** If given, replaces the decrease button at `min`. */
  removal?: { label: string; onPress: () => void };
  /** Shows the value, between the buttons. */
  children: ReactNode;
}

export default function Stepper({ label, value, min, max, onChange, removal, children }: Props) {
  function stepBy(difference: number) {
    onChange(
      Number.isNaN(value) ? min : clampNumber(roundToHundredths(value + difference), min, max),
    );
  }

  return (
    <View className="flex-row items-center rounded-full bg-well">
      {removal && (value <= min || Number.isNaN(value)) ? (
        <IconButton icon={Trash} iconSize={16} {...removal} />
      ) : (
        <IconButton
          icon={Minus}
          iconSize={16}
          label={`Decrease ${label}`}
          isDisabled={value <= min}
          onPress={() => stepBy(-1)}
        />
      )}
      {children}
      <IconButton
        icon={Plus}
        iconSize={16}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => stepBy(1)}
      />
    </View>
  );
}
