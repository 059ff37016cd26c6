import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import Icon, { type IconSource } from './Icon';
import Typography from './Typography';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export default memo(function Tag({ label, tone = 'neutral', icon }: Props) {
  const { background, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-small px-2 py-0.5',
        background,
      )}
    >
      {icon && <Icon source={icon} color={color} size={12} />}
      <Typography variant="caption" color={color} className="shrink">
        {label}
      </Typography>
    </View>
  );
});
