import Pipette from 'lucide-react-native/icons/pipette';
import { type Ref, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import type { Coverage } from '../domain/bottle';
import { describeSwatch } from '../domain/colorName';
import { parseHex } from '../domain/hex';
import IconButton from './IconButton';
import InlineError from './InlineError';
import Swatch from './Swatch';
import TextField from './TextField';
import Typography from './Typography';

const INITIAL_PICKER_HEX = '#996666';

const pickerStyles = StyleSheet.create({
  container: { gap: 12, paddingTop: 6 },
  panel: { height: 160, borderRadius: 14 },
  slider: { borderRadius: 22 },
});

interface Props {
  label: string;
  /** The text as typed, which may be empty or not a valid color yet. */
  text: string;
  onChangeText: (text: string) => void;
  coverage?: Coverage;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A color that is typed as hex or chosen with a picker. */
export default function ColorField({
  label,
  text,
  onChangeText,
  coverage = 'opaque',
  error,
  ref,
}: Props) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hex = parseHex(text);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2">
        <TextField
          ref={ref}
          label={label}
          value={text}
          onChangeText={onChangeText}
          placeholder="#RRGGBB"
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
        />
        <View className="flex-row items-center gap-2">
          <Swatch hex={hex} coverage={coverage} />
          <IconButton
            icon={Pipette}
            label={isPickerOpen ? 'Hide color picker' : 'Show color picker'}
            variant={isPickerOpen ? 'accent' : 'filled'}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </View>
      </View>
      <InlineError message={error} />
      {hex !== null && <Typography variant="detail">{describeSwatch(hex, coverage)}</Typography>}
      {isPickerOpen && (
        <ColorPicker
          value={hex ?? INITIAL_PICKER_HEX}
          onCompleteJS={color => onChangeText(color.hex.slice(0, 7).toUpperCase())}
          sliderThickness={44}
          thumbSize={32}
          boundedThumb
          style={pickerStyles.container}
        >
          <Panel1 accessibilityLabel="Saturation and brightness" style={pickerStyles.panel} />
          <HueSlider accessibilityLabel="Hue" style={pickerStyles.slider} />
        </ColorPicker>
      )}
    </View>
  );
}
