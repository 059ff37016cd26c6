import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useContentPadding } from '../theme/layout';

interface Props {
  children: ReactNode;
  hasTabBar?: boolean;
  ref?: Ref<ScrollView>;
}

/** A scrolling column inside the gutters. Use VirtualList for content without a bound. */
export default function ScrollContent({ children, hasTabBar = false, ref }: Props) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding(hasTabBar)}
    >
      <View className="gap-4 pt-1">{children}</View>
    </ScrollView>
  );
}
