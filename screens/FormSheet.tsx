import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import Button from '../components/Button';
import ScrollContent from '../components/ScrollContent';
import Sheet from '../components/Sheet';
import { useSheetDiscardGuard } from '../hooks/useDiscardGuard';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Receives the validated values. The caller closes the sheet once they are saved. */
  onSubmit: (values: Output) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet around a react-hook-form form, which asks before it discards edits. */
export default function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: Props<Values, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const requestClose = useSheetDiscardGuard(isDirty, onClose);
  const submitForm = form.handleSubmit(values => onSubmit(values));
  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={<Button label={submitLabel} onPress={() => void submitForm()} />}
    >
      <ScrollContent>{children}</ScrollContent>
    </Sheet>
  );
}
