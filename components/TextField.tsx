import clsx from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '../theme/colors';
import InlineError from './InlineError';
import SuggestionPills from './SuggestionPills';
import Typography from './Typography';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  /** Earlier values, offered below the field. */
  suggestions?: readonly string[];
  ref?: Ref<TextInput>;
}

export default function TextField({ label, error, suggestions, className, ...inputProps }: Props) {
  const colors = useColors();
  const { value = '', onChangeText } = inputProps;
  return (
    <View className={clsx('gap-1.5', className)}>
      <Typography variant="overline" aria-hidden>
        {label}
      </Typography>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-medium border bg-card px-3.5 py-3 font-ui text-[15px] text-strong',
          inputProps.multiline ? 'min-h-24' : 'min-h-12',
          error ? 'border-danger focus:border-danger' : 'border-control focus:border-accent',
        )}
        {...inputProps}
      />
      <InlineError message={error} />
      {suggestions && onChangeText && (
        <SuggestionPills suggestions={suggestions} text={value} onChoose={onChangeText} />
      )}
    </View>
  );
}
