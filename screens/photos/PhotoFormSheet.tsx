import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import FormChoicePills from '../../components/FormChoicePills';
import FormTextField from '../../components/FormTextField';
import { PHOTO_KINDS, type PhotoFields, photoFieldsSchema } from '../../domain/photo';
import FormSheet from '../FormSheet';

interface Props {
  title: string;
  initialFields: PhotoFields;
  preview?: ReactNode;
  onSubmit: (fields: PhotoFields) => void;
  onClose: () => void;
}

export default function PhotoFormSheet({ initialFields, preview, ...sheetProps }: Props) {
  const form = useForm({
    resolver: zodResolver(photoFieldsSchema),
    defaultValues: { kind: initialFields.kind, caption: initialFields.caption },
  });
  return (
    <FormSheet form={form} submitLabel="Save photo" {...sheetProps}>
      <View className="flex-row gap-3">
        {preview}
        <View className="flex-1">
          <FormChoicePills control={form.control} name="kind" label="Kind" options={PHOTO_KINDS} />
        </View>
      </View>
      <FormTextField control={form.control} name="caption" label="Caption" placeholder="Optional" />
    </FormSheet>
  );
}
