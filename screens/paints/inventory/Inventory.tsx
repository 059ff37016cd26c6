import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import SearchField from '../../../components/SearchField';
import type { Bottle } from '../../../domain/bottle';
import {
  ALL_BRANDS_KEY,
  type StatusFilter,
  filterByBrand,
  filterByStatus,
  groupByBrand,
  listBrandFilters,
} from '../../../domain/inventory';
import { useBottleSearch } from '../../../hooks/useBottleSearch';
import type { StackNavigation } from '../../../navigation/types';
import { getDrawDistance } from '../drawDistance';
import SectionedList from '../SectionedList';
import BottleRow from './BottleRow';
import InventoryToolbar from './InventoryToolbar';
import NoBottlesFound from './NoBottlesFound';
import StatusFilterPills from './StatusFilterPills';

interface Props {
  bottles: Bottle[];
}

export default function Inventory({ bottles }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const [queryText, setQueryText] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const [brandKey, setBrandKey] = useState(ALL_BRANDS_KEY);
  const query = queryText.trim();
  const isSearching = query !== '';

  const brands = useMemo(() => listBrandFilters(bottles), [bottles]);
  // Falls back to all brands when the selected brand's last bottle is deleted.
  const brand = brands.find(({ key }) => key === brandKey) ?? brands[0];

  const foundBottles = useBottleSearch(bottles, query);
  const sections = useMemo(() => {
    const items = filterByBrand(filterByStatus(foundBottles ?? [], status), brand.key);
    // Grouping results by brand would rank one brand's fuzzy hits above another's exact hits.
    return isSearching ? [{ key: 'results', title: 'Results', items }] : groupByBrand(items);
  }, [brand.key, foundBottles, isSearching, status]);

  const openBottle = useCallback(
    (bottleId: string) => navigation.navigate('BottleEditor', { bottleId }),
    [navigation],
  );

  function clearFilters() {
    setStatus('all');
    setBrandKey(ALL_BRANDS_KEY);
  }

  return (
    <>
      <View className="px-gutter">
        <View className="pb-1.5">
          <SearchField
            label="Search name, range or code"
            query={queryText}
            onChangeQuery={setQueryText}
          />
        </View>
        <StatusFilterPills bottles={brand.items} status={status} onChange={setStatus} />
        <InventoryToolbar brands={brands} selectedBrand={brand} onChooseBrand={setBrandKey} />
      </View>
      <SectionedList
        hasTabBar
        sections={sections}
        drawDistance={getDrawDistance(query)}
        scrollResetKey={[query, status, brand.key].join()}
        getKey={bottle => bottle.id}
        renderRow={bottle => (
          <BottleRow bottle={bottle} isBrandShown={isSearching} onOpen={openBottle} />
        )}
        ListEmptyComponent={
          foundBottles && (
            <NoBottlesFound
              query={query}
              isFiltered={status !== 'all' || brand.key !== ALL_BRANDS_KEY}
              onClearFilters={clearFilters}
            />
          )
        }
      />
    </>
  );
}
