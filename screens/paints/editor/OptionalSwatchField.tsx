import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Typography from '../../../components/Typography';
import SwatchField from '../SwatchField';
import { type BottleForm, useFormSwatch } from './useBottleForm';

interface Props {
  form: BottleForm;
}

export default function OptionalSwatchField({ form }: Props) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'swatchHex' });
  const { coverage } = useFormSwatch(form);

  return (
    <View className="gap-2">
      <SwatchField
        ref={ref}
        text={value ?? ''}
        onChangeText={text => onChange(text.trim() === '' ? null : text)}
        coverage={coverage}
        error={error?.message}
      />
      {value === null && (
        <Typography variant="detail">Optional. A mix needs it for a color estimate.</Typography>
      )}
    </View>
  );
}
