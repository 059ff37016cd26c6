import clsx from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '../theme/colors';
import Icon, { type IconSource } from './Icon';
import { memoizeControl } from './memoizeControl';
import Typography from './Typography';

const VARIANTS = {
  primary: { classes: 'min-h-12 rounded-full bg-accent px-5', color: 'on-accent' },
  secondary: {
    classes: 'min-h-12 rounded-full border border-control bg-card px-4',
    color: 'strong',
  },
  danger: { classes: 'min-h-12 rounded-full bg-danger px-5', color: 'on-accent' },
  text: { classes: 'min-h-touch min-w-touch px-2', color: 'accent' },
  dashed: {
    classes: 'min-h-12 rounded-medium border border-dashed border-control px-3',
    color: 'muted',
  },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibleName?: string;
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export default memoizeControl(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName = label,
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  className,
}: Props) {
  const { classes, color } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 active:opacity-70',
        classes,
        isLarge ? 'py-6' : 'py-2',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon source={icon} color={color} size={18} />
      )}
      <Typography
        variant={isLarge ? 'largeLabel' : 'label'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Pressable>
  );
});
