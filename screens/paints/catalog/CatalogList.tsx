import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Typography from '../../../components/Typography';
import VirtualList from '../../../components/VirtualList';
import { CATALOG_CAVEAT, type CatalogPaint } from '../../../domain/catalog/catalog';
import { type CatalogFilter, filterCatalog } from '../../../domain/catalog/catalogFilter';
import type { InventoryLookup } from '../../../domain/inventory';
import { getDrawDistance } from '../drawDistance';
import CatalogRow from './CatalogRow';
import type { CatalogSelection } from './useCatalogSelection';

interface Props extends CatalogSelection {
  foundPaints: CatalogPaint[];
  inventory: InventoryLookup;
  query: string;
  filter: CatalogFilter;
  emptyState: ReactElement;
  onChangeSelected: (paint: CatalogPaint, isSelected: boolean) => void;
}

export default function CatalogList({
  foundPaints,
  inventory,
  query,
  filter,
  emptyState,
  selection,
  setPaintsSelected,
  onChangeSelected,
}: Props) {
  const paints = useMemo(() => filterCatalog(foundPaints, filter), [filter, foundPaints]);
  const bulkPaints = filter.brand ? paints.filter(paint => !inventory.has(paint.paintKey)) : [];
  const areAllSelected = bulkPaints.every(paint => selection.has(paint));

  return (
    <VirtualList
      data={paints}
      drawDistance={getDrawDistance(query)}
      scrollResetKey={[query, filter.brand, filter.range].join()}
      keyExtractor={paint => paint.paintKey}
      renderItem={({ item }) => (
        <CatalogRow
          paint={item}
          inventoryStatus={inventory.get(item.paintKey)?.status}
          isSelected={selection.has(item)}
          onChangeSelected={onChangeSelected}
        />
      )}
      ListHeaderComponent={
        query === '' ? (
          <View className="flex-row items-center">
            <Typography variant="detail" className="flex-1 py-1">
              {CATALOG_CAVEAT}
            </Typography>
            {bulkPaints.length > 0 && (
              <Button
                label={areAllSelected ? 'Untick all' : `Tick all ${bulkPaints.length}`}
                variant="text"
                className="-mr-2"
                onPress={() => setPaintsSelected(bulkPaints, !areAllSelected)}
              />
            )}
          </View>
        ) : null
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <Typography variant="detail" className="pt-4 text-center">
          {CATALOG_CAVEAT} Data by miniature-paints and Miniature Painter Pro.
        </Typography>
      }
    />
  );
}
