import clsx from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type Ref, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '../theme/colors';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 160;

interface Props {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export default function SearchField({ label, query, onChangeQuery, autoFocus, ref }: Props) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-medium border bg-card pl-3.5',
        isFocused ? 'border-accent' : 'border-control',
      )}
    >
      <Icon source={Search} color="muted" size={18} />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 font-ui text-[15px] text-strong"
      />
      {query !== '' && (
        <IconButton icon={X} iconSize={18} label="Clear search" onPress={() => onChangeQuery('')} />
      )}
    </View>
  );
}
