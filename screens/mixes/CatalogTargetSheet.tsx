import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import PaintRow from '../../components/PaintRow';
import QueryContent from '../../components/QueryContent';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import StateMessage from '../../components/StateMessage';
import Typography from '../../components/Typography';
import VirtualList from '../../components/VirtualList';
import { CATALOG_CAVEAT, type CatalogPaint } from '../../domain/catalog/catalog';
import { useCatalogResultsQuery } from '../../hooks/useCatalog';

interface Props {
  onChoose: (paint: CatalogPaint) => void;
  onClose: () => void;
}

/** Chooses a catalog paint for its color alone: the inventory does not change. */
export default function CatalogTargetSheet({ onChoose, onClose }: Props) {
  const [query, setQuery] = useState('');
  const resultsQuery = useCatalogResultsQuery(query.trim());
  return (
    <Sheet title="Target paint" onClose={onClose} isFullHeight>
      <View className="gap-2 px-gutter pb-1">
        <SearchField label="Search the catalog" query={query} onChangeQuery={setQuery} autoFocus />
        <Typography variant="detail">{CATALOG_CAVEAT}</Typography>
      </View>
      <QueryContent query={resultsQuery}>
        {({ paints }) => (
          <VirtualList
            data={paints.filter(paint => paint.swatchHex !== null)}
            scrollResetKey={query}
            keyExtractor={paint => paint.paintKey}
            renderItem={({ item }) => <PaintRow paint={item} onPress={() => onChoose(item)} />}
            ListEmptyComponent={
              <StateMessage
                icon={SearchX}
                title="Nothing found"
                message="Try fewer words, or close this and set the color yourself."
              />
            }
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
