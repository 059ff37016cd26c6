import type { Ref } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

interface Props extends Pick<ViewProps, 'onLayout' | 'style' | 'children'> {
  ref: Ref<View>;
}

/**
 * Reports a layout to FlashList's latest handler. The event can arrive after the list has shrunk,
 * and an earlier handler then throws because its row index is out of range.
 */
export default function VirtualListCell({ ref, onLayout, style, children }: Props) {
  const reportLayout = useLatestCallback((event: LayoutChangeEvent) => onLayout?.(event));

  return (
    <View ref={ref} style={style} onLayout={reportLayout}>
      {children}
    </View>
  );
}
