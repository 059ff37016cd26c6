import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface Props {
  children: ReactNode;
}

/** A row that starts at the gutter and scrolls to the screen's edges. */
export default function HorizontalScroll({ children }: Props) {
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-gutter">{children}</View>
      </ScrollView>
    </View>
  );
}
