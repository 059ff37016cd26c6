import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod/mini';
import FormTextField from '../../components/FormTextField';
import Typography from '../../components/Typography';
import { type Settings, settingsSchema } from '../../domain/settings';
import { useUpdateSettings } from '../../hooks/useSettings';
import FormSheet from '../FormSheet';

const mixingDefaultsSchema = z.pick(settingsSchema, { defaultLossPercent: true, dropLabel: true });

export type MixingField = keyof z.output<typeof mixingDefaultsSchema>;

interface Props {
  settings: Settings;
  focusedField: MixingField;
  onClose: () => void;
}

export default function MixingDefaultsSheet({ settings, focusedField, onClose }: Props) {
  const updateSettings = useUpdateSettings();
  const form = useForm({
    resolver: zodResolver(mixingDefaultsSchema),
    defaultValues: {
      defaultLossPercent: String(settings.defaultLossPercent),
      dropLabel: settings.dropLabel,
    },
  });
  return (
    <FormSheet
      title="Mixing"
      submitLabel="Save"
      form={form}
      onSubmit={changes => updateSettings.run(changes, { onSuccess: onClose })}
      onClose={onClose}
    >
      <View className="gap-1.5">
        <FormTextField
          control={form.control}
          name="defaultLossPercent"
          label="Default loss allowance (%)"
          inputMode="decimal"
          selectTextOnFocus
          autoFocus={focusedField === 'defaultLossPercent'}
        />
        <Typography variant="detail">
          Extra for what stays on the palette and in the brush. Mixes you have already scaled keep
          their own.
        </Typography>
      </View>
      <View className="gap-1.5">
        <FormTextField
          control={form.control}
          name="dropLabel"
          label="Drop label"
          autoCapitalize="none"
          autoFocus={focusedField === 'dropLabel'}
        />
        <Typography variant="detail">
          Your word for one measure, such as drops or brushloads. It changes no amounts.
        </Typography>
      </View>
    </FormSheet>
  );
}
