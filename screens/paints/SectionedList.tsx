import { type ComponentProps, type ReactElement, useMemo } from 'react';
import GroupHeading from '../../components/GroupHeading';
import VirtualList from '../../components/VirtualList';
import type { Paint } from '../../domain/bottle';
import type { Section } from '../../domain/inventory';
import { formatCount } from '../../domain/text';

interface Props<Item> extends Pick<
  ComponentProps<typeof VirtualList>,
  | 'drawDistance'
  | 'hasTabBar'
  | 'scrollResetKey'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
> {
  /** An empty section is left out. */
  sections: Section<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  renderHeading?: (section: Section<Item>) => ReactElement;
}

function isSection<Item extends Paint>(entry: Section<Item> | Item): entry is Section<Item> {
  return 'items' in entry;
}

function renderBottleCountHeading({ title, items }: Section<Paint>) {
  return (
    <GroupHeading title={title} detail={formatCount(items.length, 'bottle')} className="pt-3" />
  );
}

/** A virtualized list of paints under headings. */
export default function SectionedList<Item extends Paint>({
  sections,
  getKey,
  renderRow,
  renderHeading = renderBottleCountHeading,
  ...listProps
}: Props<Item>) {
  const entries = useMemo(
    () =>
      sections.flatMap(section => (section.items.length > 0 ? [section, ...section.items] : [])),
    [sections],
  );
  return (
    <VirtualList
      data={entries}
      keyExtractor={entry => (isSection(entry) ? `section:${entry.key}` : getKey(entry))}
      getItemType={entry => (isSection(entry) ? 'heading' : 'row')}
      renderItem={({ item }) => (isSection(item) ? renderHeading(item) : renderRow(item))}
      {...listProps}
    />
  );
}
