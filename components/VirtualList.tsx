import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useContentPadding } from '../theme/layout';
import VirtualListCell from './VirtualListCell';

// FlashList otherwise anchors the visible row, which hides rows that a filter adds above it.
const NO_SCROLL_ANCHOR = { disabled: true };

interface Props<Item> extends FlashListProps<Item> {
  hasTabBar?: boolean;
  /** The list scrolls to its top when this changes. Pass the query and filters. */
  scrollResetKey?: string;
}

export default function VirtualList<Item>({
  hasTabBar = false,
  scrollResetKey,
  ...listProps
}: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      CellRendererComponent={VirtualListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={useContentPadding(hasTabBar)}
      {...listProps}
    />
  );
}
