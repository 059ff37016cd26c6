import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { formatEnumLabel } from '../domain/text';
import Typography from './Typography';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  getLabel?: (value: Value) => string;
}

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  getLabel = formatEnumLabel,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-medium bg-well"
    >
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            className="min-h-touch max-w-full grow p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow justify-center rounded-[11px] border px-2',
                isSelected ? 'border-control bg-card' : 'border-transparent',
              )}
            >
              <Typography
                variant="smallLabel"
                color={isSelected ? 'strong' : 'muted'}
                className="text-center"
              >
                {getLabel(option)}
              </Typography>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
