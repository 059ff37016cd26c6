import type { ComponentProps } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import ChoicePills from './ChoicePills';

interface Props<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof ChoicePills>,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** ChoicePills bound to one field of a react-hook-form form. */
export default function FormChoicePills<Values extends FieldValues, Output>({
  control,
  name,
  ...pillProps
}: Props<Values, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  return <ChoicePills<string> value={value} onChange={onChange} {...pillProps} />;
}
