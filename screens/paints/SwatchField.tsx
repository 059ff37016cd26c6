import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ColorField from '../../components/ColorField';
import Notice from '../../components/Notice';
import { parseHex, raiseDarkChannels } from '../../domain/hex';

type Props = Omit<ComponentProps<typeof ColorField>, 'label'>;

/** A ColorField for a bottle's swatch, which offers to raise channels that are near 0. */
export default function SwatchField(props: Props) {
  const hex = parseHex(props.text);
  const raisedHex = hex === null ? null : raiseDarkChannels(hex);

  return (
    <View className="gap-2">
      <ColorField label="Swatch" {...props} />
      {raisedHex !== null && raisedHex !== hex && (
        <Notice message="No real paint is this dark or pure, so it will overpower mix estimates.">
          <Button
            label={`Use ${raisedHex}`}
            variant="text"
            onPress={() => props.onChangeText(raisedHex)}
          />
        </Notice>
      )}
    </View>
  );
}
