import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import FormTextField from '../../components/FormTextField';
import { type SchemeFields, schemeFieldsSchema } from '../../domain/scheme';
import FormSheet from '../FormSheet';

interface Props {
  /** Omit to create a scheme. */
  scheme?: SchemeFields;
  onSubmit: (fields: SchemeFields) => void;
  onClose: () => void;
}

export default function SchemeFormSheet({ scheme, onSubmit, onClose }: Props) {
  const form = useForm({
    resolver: zodResolver(schemeFieldsSchema),
    defaultValues: { name: scheme?.name ?? '', description: scheme?.description ?? '' },
  });
  return (
    <FormSheet
      title={scheme ? 'Edit scheme' : 'New scheme'}
      submitLabel={scheme ? 'Save' : 'Create scheme'}
      form={form}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label="Name" autoFocus={!scheme} />
      <FormTextField control={form.control} name="description" label="Description" multiline />
    </FormSheet>
  );
}
