import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import Typography from './Typography';

interface Props {
  message: string;
  tone?: Tone;
  /** Text buttons, which wrap below the message when they do not fit beside it. */
  children?: ReactNode;
}

export default function Notice({ message, tone = 'accent', children }: Props) {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center rounded-medium px-1.5',
        TONES[tone].background,
      )}
    >
      <Typography variant="detail" color="body" className="grow basis-48 px-2 py-3">
        {message}
      </Typography>
      <View className="max-w-full flex-row flex-wrap">{children}</View>
    </View>
  );
}
