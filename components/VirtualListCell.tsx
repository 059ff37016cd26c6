import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends Pick<ViewProps, 'onLayout' | 'style' | 'children'> {
  ref: Ref<View>;
}

/**
 * Reports a layout to FlashList's latest handler. The event can arrive after the list has shrunk,
 * and an earlier handler then throws because its row index is out of range.
 */
export default function VirtualListCell({ ref, onLayout, style, children }: Props) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={event => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
