import type { ReactNode } from 'react';
import { View } from 'react-native';
import Icon, { type IconSource } from './Icon';
import Typography from './Typography';

interface Props {
  icon: IconSource;
  title: string;
  message: string;
  /** What the painter can do next. */
  children?: ReactNode;
}

/** Explains an empty, nothing-found or failed state. */
export default function StateMessage({ icon, title, message, children }: Props) {
  return (
    <View className="items-center gap-2 px-gutter py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-large bg-accent-tint">
        <Icon source={icon} color="accent" size={28} />
      </View>
      <Typography role="heading" variant="title" className="max-w-full text-center">
        {title}
      </Typography>
      <Typography color="muted" className="max-w-full text-center">
        {message}
      </Typography>
      {children ? <View className="mt-3 min-w-52 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
