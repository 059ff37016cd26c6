import { useCallback, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { formatEnumLabel } from '../domain/text';
import HorizontalScroll from './HorizontalScroll';
import Pill from './Pill';
import Typography from './Typography';

/** How far from the left edge a selected pill may be before its row scrolls to it. */
const MAX_SELECTED_OFFSET = 160;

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
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Value | null, number>());

  const scrollToOption = useCallback((option: Value | null) => {
    const x = Math.max(0, (offsetsRef.current.get(option) ?? 0) - MAX_SELECTED_OFFSET);
    scrollRef.current?.scrollTo({ x });
  }, []);

  useEffect(() => scrollToOption(value), [scrollToOption, value]);

  function recordOffset(option: Value, offset: number) {
    offsetsRef.current.set(option, offset);
    if (option === value) {
      scrollToOption(option);
    }
  }

  const pills = options.map(option => (
    <Pill
      key={option}
      label={getLabel(option)}
      isSelected={option === value}
      onPress={() => onChange(option)}
      onLayout={event => recordOffset(option, event.nativeEvent.layout.x)}
    />
  ));
  return (
    <View role="radiogroup" aria-label={label} className="gap-0.5">
      {variant === 'filter' ? (
        <HorizontalScroll ref={scrollRef}>{pills}</HorizontalScroll>
      ) : (
        <>
          <Typography variant="overline">{label}</Typography>
          <View className="flex-row flex-wrap gap-x-2">{pills}</View>
        </>
      )}
    </View>
  );
}
