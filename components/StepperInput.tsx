import type { ComponentProps, Ref } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { parseDecimal } from '../domain/numbers';
import { useColors } from '../theme/colors';
import Stepper from './Stepper';

const INPUT_WIDTH = 44;

/** `min` and `max` bound only the buttons. Typed text is validated by the form. */
interface Props extends Pick<ComponentProps<typeof Stepper>, 'label' | 'min' | 'max' | 'removal'> {
  /** The text as typed, which may not be a valid number yet. */
  text: string;
  onChangeText: (text: string) => void;
  inputMode?: 'numeric' | 'decimal';
  ref?: Ref<TextInput>;
}

/** A stepper whose number can also be typed. */
export default function StepperInput({
  label,
  text,
  onChangeText,
  inputMode = 'numeric',
  ref,
  ...stepperProps
}: Props) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Stepper
      label={label}
      value={parseDecimal(text)}
      {...stepperProps}
      onChange={value => onChangeText(String(value))}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChangeText}
        inputMode={inputMode}
        selectTextOnFocus
        placeholder="–"
        placeholderTextColor={colors.muted}
        className="min-h-touch p-0 font-ui-semibold text-[15px] text-strong"
        style={{ width: INPUT_WIDTH * Math.max(1, fontScale), textAlign: 'center' }}
      />
    </Stepper>
  );
}
