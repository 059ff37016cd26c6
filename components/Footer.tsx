import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../theme/layout';

interface Props {
  children: ReactNode;
}

export default function Footer({ children }: Props) {
  return (
    <View className="gap-2 px-gutter pt-2" style={{ paddingBottom: useBottomInset() }}>
      {children}
    </View>
  );
}
