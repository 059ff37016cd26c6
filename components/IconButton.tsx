import clsx from 'clsx';
import { Pressable } from 'react-native';
import Icon, { type IconSource } from './Icon';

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
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize,
  isDisabled = false,
}: Props) {
  const { background, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full active:opacity-60',
        background,
        isDisabled && 'opacity-30',
      )}
    >
      <Icon source={icon} color={color} size={iconSize} />
    </Pressable>
  );
}
