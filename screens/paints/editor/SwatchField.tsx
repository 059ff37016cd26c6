import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ColorField from '../../../components/ColorField';
import Notice from '../../../components/Notice';
import Typography from '../../../components/Typography';
import { raiseDarkChannels } from '../../../domain/hex';
import { type BottleForm, useFormSwatch } from './useBottleForm';

interface Props {
  form: BottleForm;
}

export default function SwatchField({ form }: Props) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'swatchHex' });
  const { hex, coverage } = useFormSwatch(form);
  const raisedHex = hex && raiseDarkChannels(hex);

  return (
    <View className="gap-2">
      <ColorField
        ref={ref}
        label="Swatch"
        text={value ?? ''}
        onChangeText={text => onChange(text.trim() === '' ? null : text)}
        coverage={coverage}
        error={error?.message}
      />
      {value === null && (
        <Typography variant="detail">Optional. A mix needs it for a color estimate.</Typography>
      )}
      {raisedHex !== hex && (
        <Notice message="No real paint is this dark or pure, so it will overpower mix estimates.">
          <Button label={`Use ${raisedHex}`} variant="text" onPress={() => onChange(raisedHex)} />
        </Notice>
      )}
    </View>
  );
}
