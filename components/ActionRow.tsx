import clsx from 'clsx';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { TONES } from '../theme/tones';
import Icon, { type IconSource } from './Icon';
import ListRow from './ListRow';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'leading' | 'titleColor'> {
  icon: IconSource;
  isDestructive?: boolean;
}

/** A ListRow led by a tinted icon, for menus and settings. */
export default function ActionRow({ icon, isDestructive = false, ...rowProps }: Props) {
  const { background, color } = TONES[isDestructive ? 'danger' : 'accent'];
  return (
    <ListRow
      leading={
        <View className={clsx('h-9 w-9 items-center justify-center rounded-[12px]', background)}>
          <Icon source={icon} color={color} size={18} />
        </View>
      }
      titleColor={isDestructive ? 'danger' : 'strong'}
      {...rowProps}
    />
  );
}
