import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

interface Props {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A row that starts at the gutter and scrolls to the screen's edges. */
export default function HorizontalScroll({ children, ref }: Props) {
  return (
    <View className="-mx-gutter">
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-gutter">{children}</View>
      </ScrollView>
    </View>
  );
}
