import clsx from 'clsx';
import { memo } from 'react';
import { Text, type TextProps } from 'react-native';

const COLOR_CLASSES = {
  strong: 'text-strong',
  body: 'text-body',
  muted: 'text-muted',
  page: 'text-page',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  good: 'text-good',
  caution: 'text-caution',
  danger: 'text-danger',
  info: 'text-info',
};

export type TextColor = keyof typeof COLOR_CLASSES;

const VARIANTS = {
  hero: { classes: 'font-display text-[36px] leading-[44px]', color: 'strong' },
  display: { classes: 'font-display text-[28px] leading-[36px]', color: 'strong' },
  title: { classes: 'font-display text-[22px] leading-[28px]', color: 'strong' },
  heading: { classes: 'font-display text-[18px] leading-[24px]', color: 'strong' },
  largeLabel: { classes: 'font-ui-semibold text-[18px] leading-[24px]', color: 'strong' },
  largeBody: { classes: 'font-ui text-[18px] leading-[26px]', color: 'body' },
  label: { classes: 'font-ui-semibold text-[15px] leading-[20px]', color: 'strong' },
  body: { classes: 'font-ui text-[15px] leading-[22px]', color: 'body' },
  smallLabel: { classes: 'font-ui-semibold text-[13px] leading-[18px]', color: 'body' },
  detail: { classes: 'font-ui text-[13px] leading-[18px]', color: 'muted' },
  caption: { classes: 'font-ui-semibold text-[12px] leading-[16px]', color: 'muted' },
  overline: {
    classes: 'font-ui-bold text-[12px] uppercase leading-[16px] tracking-[0.6px]',
    color: 'muted',
  },
} satisfies Record<string, { classes: string; color: TextColor }>;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
}

export default memo(function Typography({
  variant = 'body',
  color,
  className,
  ...textProps
}: Props) {
  const { classes, color: defaultColor } = VARIANTS[variant];
  return (
    <Text
      className={clsx('min-w-0', classes, COLOR_CLASSES[color ?? defaultColor], className)}
      {...textProps}
    />
  );
});
