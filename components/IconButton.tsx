import clsx from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '../theme/colors';
import Icon, { type IconSource } from './Icon';
import { memoizeControl } from './memoizeControl';

const VARIANTS = {
  plain: { background: '', color: 'strong' },
  filled: { background: 'bg-well', color: 'strong' },
  accent: { background: 'bg-accent', color: 'on-accent' },
  tinted: { background: 'bg-accent-tint', color: 'accent' },
} as const;

interface Props {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  iconSize?: number;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export default memoizeControl(function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize,
  isDisabled = false,
  isBusy = false,
}: Props) {
  const { background, color } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full active:opacity-60',
        background,
        isDisabled && 'opacity-30',
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon source={icon} color={color} size={iconSize} />
      )}
    </Pressable>
  );
});
