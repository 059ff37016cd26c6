import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ColorField from '../../../components/ColorField';
import Notice from '../../../components/Notice';
import Typography from '../../../components/Typography';
import { getCoverage } from '../../../domain/bottle';
import { parseHex, raiseDarkChannels } from '../../../domain/hex';
import type { BottleForm } from './useBottleForm';

interface Props {
  form: BottleForm;
}

export default function SwatchField({ form: { control } }: Props) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'swatchHex' });
  const [paintType, finish] = useWatch({ control, name: ['paintType', 'finish'] });
  const hex = parseHex(value ?? '');
  const raisedHex = hex && raiseDarkChannels(hex);

  return (
    <View className="gap-2">
      <ColorField
        label="Swatch"
        text={value ?? ''}
        onChangeText={text => onChange(text.trim() === '' ? null : text)}
        coverage={getCoverage({ paintType, finish })}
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
