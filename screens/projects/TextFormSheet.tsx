import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import FormTextField from '../../components/FormTextField';
import Typography from '../../components/Typography';
import FormSheet from '../FormSheet';

interface Props {
  title: string;
  label: string;
  hint?: string;
  schema: z.ZodMiniString<string>;
  initialText: string;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** A form of one line of text. */
export default function TextFormSheet({
  title,
  label,
  hint,
  schema,
  initialText,
  onSubmit,
  onClose,
}: Props) {
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  return (
    <FormSheet
      title={title}
      submitLabel="Save"
      form={form}
      onSubmit={({ text }) => onSubmit(text)}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="text" label={label} autoFocus />
      {hint ? <Typography variant="detail">{hint}</Typography> : null}
    </FormSheet>
  );
}
