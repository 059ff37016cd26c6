import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import Button from '../../components/Button';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import StateMessage from '../../components/StateMessage';
import TopBar from '../../components/TopBar';
import type { CatalogPaint } from '../../domain/catalog/catalog';
import { EMPTY_CATALOG_FILTER } from '../../domain/catalog/catalogFilter';
import { useCatalogResultsQuery } from '../../hooks/useCatalog';
import { useScreenDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import CatalogFilterPills from './catalog/CatalogFilterPills';
import CatalogList from './catalog/CatalogList';
import SelectionFooter from './catalog/SelectionFooter';
import { useCatalogSelection } from './catalog/useCatalogSelection';

export default function CatalogScreen({ navigation, route }: ScreenProps<'Catalog'>) {
  const searchRef = useRef<TextInput>(null);
  const [queryText, setQueryText] = useState(route.params.initialQuery ?? '');
  const [filter, setFilter] = useState(EMPTY_CATALOG_FILTER);
  const query = queryText.trim();
  const isSearching = query !== '';
  const resultsQuery = useCatalogResultsQuery(query);
  const catalogSelection = useCatalogSelection();
  const { selection, setPaintsSelected } = catalogSelection;
  const leaveScreen = useScreenDiscardGuard(selection.size > 0);

  const changeSelected = useCallback(
    (paint: CatalogPaint, isSelected: boolean) => {
      setPaintsSelected([paint], isSelected);
      if (isSelected && isSearching) {
        setQueryText('');
        searchRef.current?.focus();
      }
    },
    [isSearching, setPaintsSelected],
  );

  const openBottleEditor = () => navigation.navigate('BottleEditor', { initialName: query });

  const emptyState = (
    <StateMessage
      icon={SearchX}
      title="No paints found"
      message="Search by name, as the catalog has no product codes."
    >
      {filter.brand !== '' && (
        <Button label="Search all brands" onPress={() => setFilter(EMPTY_CATALOG_FILTER)} />
      )}
      <Button label="Type it in" variant="secondary" onPress={openBottleEditor} />
    </StateMessage>
  );

  return (
    <Screen
      footer={selection.size > 0 && <SelectionFooter {...catalogSelection} onAdded={leaveScreen} />}
    >
      <TopBar title="Catalog" onBack={navigation.goBack}>
        <Button label="Type one in" variant="text" onPress={openBottleEditor} />
      </TopBar>
      <View className="gap-1.5 px-gutter">
        <SearchField
          ref={searchRef}
          label="Search the catalog"
          query={queryText}
          onChangeQuery={setQueryText}
        />
        <CatalogFilterPills filter={filter} isCompact={isSearching} onChange={setFilter} />
      </View>
      <QueryContent query={resultsQuery}>
        {({ paints, inventory }) => (
          <CatalogList
            {...catalogSelection}
            foundPaints={paints}
            inventory={inventory}
            query={query}
            filter={filter}
            emptyState={emptyState}
            onChangeSelected={changeSelected}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
