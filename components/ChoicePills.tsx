import { View } from 'react-native';
import { formatEnumLabel } from '../domain/text';
import HorizontalScroll from './HorizontalScroll';
import Pill from './Pill';
import Typography from './Typography';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  onChange: (value: Value) => void;
  getLabel?: (value: Value) => string;
  /** A field shows its label and wraps. A filter hides its label and scrolls. */
  variant?: 'field' | 'filter';
}

export default function ChoicePills<Value extends string>({
  label,
  options,
  value,
  onChange,
  getLabel = formatEnumLabel,
  variant = 'field',
}: Props<Value>) {
  const pills = options.map(option => (
    <Pill
      key={option}
      label={getLabel(option)}
      isSelected={option === value}
      onPress={() => onChange(option)}
    />
  ));
  return (
    <View role="radiogroup" aria-label={label} className="gap-0.5">
      {variant === 'filter' ? (
        <HorizontalScroll>{pills}</HorizontalScroll>
      ) : (
        <>
          <Typography variant="overline">{label}</Typography>
          <View className="flex-row flex-wrap gap-x-2">{pills}</View>
        </>
      )}
    </View>
  );
}
