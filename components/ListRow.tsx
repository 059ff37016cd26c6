import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Typography, { type TextColor } from './Typography';

const CONTENT_CLASSES = 'min-h-14 flex-1 flex-row items-center gap-3 py-2.5';

interface Props {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  leading?: ReactNode;
  /** Part of the row's own target, such as a tag or a chevron. */
  trailing?: ReactNode;
  /** A separate control beside the row's target. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Makes a pressable row a checkbox. */
  isChecked?: boolean;
  hasDivider?: boolean;
}

export default function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  accessory,
  onPress,
  isChecked,
  hasDivider = true,
}: Props) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Typography variant="label" color={titleColor}>
          {title}
        </Typography>
        {subtitle ? <Typography variant="detail">{subtitle}</Typography> : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View className={clsx('flex-row items-center gap-2 border-rule', hasDivider && 'border-b')}>
      {onPress ? (
        <Pressable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          onPress={() => onPress()}
          className={clsx(CONTENT_CLASSES, 'active:opacity-60')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {accessory}
    </View>
  );
}
