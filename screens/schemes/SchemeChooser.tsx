import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import CheckMark from '../../components/CheckMark';
import EstimateCaveat from '../../components/EstimateCaveat';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import SearchField from '../../components/SearchField';
import StateMessage from '../../components/StateMessage';
import SwatchBand from '../../components/SwatchBand';
import VirtualList from '../../components/VirtualList';
import type { SchemeSummary } from '../../domain/scheme';
import { filterByName, formatCount } from '../../domain/text';
import { useSchemesQuery } from '../../hooks/useSchemes';

interface Props {
  onChoose: (scheme: SchemeSummary) => void;
  selectedSchemeId?: string | null;
  header?: ReactElement;
}

export default function SchemeChooser({ onChoose, selectedSchemeId, header }: Props) {
  const schemesQuery = useSchemesQuery();
  const [query, setQuery] = useState('');
  return (
    <>
      <View className="gap-2 px-gutter pb-1">
        <SearchField label="Search schemes" query={query} onChangeQuery={setQuery} />
        <EstimateCaveat />
      </View>
      <QueryContent query={schemesQuery}>
        {schemes => (
          <VirtualList
            data={filterByName(schemes, query)}
            scrollResetKey={query}
            keyExtractor={scheme => scheme.id}
            ListHeaderComponent={header}
            renderItem={({ item: scheme }) => (
              <ListRow
                leading={<SwatchBand size="thumbnail" hexes={scheme.predictedHexes} />}
                title={scheme.name}
                subtitle={formatCount(scheme.predictedHexes.length, 'layer')}
                trailing={scheme.id === selectedSchemeId && <CheckMark isChecked />}
                onPress={() => onChoose(scheme)}
              />
            )}
            ListEmptyComponent={
              <StateMessage
                icon={SearchX}
                title="No schemes found"
                message={
                  schemes.length > 0
                    ? 'Try another part of the name.'
                    : 'Your schemes will be listed here.'
                }
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
}
