import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { elevation } from '../theme/elevation';

interface Props {
  children: ReactNode;
  className?: string;
}

export default function Card({ children, className }: Props) {
  return (
    <View className={clsx('rounded-large bg-card', className)} style={elevation.low}>
      {children}
    </View>
  );
}
