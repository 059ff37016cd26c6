import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import InlineError from './InlineError';
import StepperInput from './StepperInput';
import Typography from './Typography';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  min: number;
  max: number;
  /** Called after the form has the new text. */
  onChangeText?: (text: string) => void;
}

/** A labelled whole-number stepper bound to one field of a react-hook-form form. */
export default function FormStepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  min,
  max,
  onChangeText,
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function changeText(text: string) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Typography variant="overline" aria-hidden>
          {label}
        </Typography>
        <StepperInput
          ref={ref}
          label={label}
          min={min}
          max={max}
          text={String(value)}
          onChangeText={changeText}
        />
      </View>
      <InlineError message={fieldState.error?.message} />
    </View>
  );
}
