import { type ReactElement, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import VirtualList from '../../components/VirtualList';
import { useContentPadding } from '../../theme/layout';

/** A ListRow with one line of title and one of subtitle. */
const MIN_ROW_HEIGHT = 59;

interface Props<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A VirtualList that makes its sheet only as tall as its rows need. */
export default function SheetList<Item>({ items, getKey, renderRow }: Props<Item>) {
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const { paddingBottom } = useContentPadding(false);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const minHeight = items.length * MIN_ROW_HEIGHT * fontScale + paddingBottom;
  const contentHeight = Math.max(minHeight, measuredHeight);

  return (
    <View className="shrink" style={{ height: Math.min(contentHeight, windowHeight) }}>
      <VirtualList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderRow(item)}
        onContentSizeChange={(_width, height) => setMeasuredHeight(height)}
      />
    </View>
  );
}
