import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import EstimateCaveat from '../../../components/EstimateCaveat';
import SearchField from '../../../components/SearchField';
import StateMessage from '../../../components/StateMessage';
import VirtualList from '../../../components/VirtualList';
import { useFeedback } from '../../../contexts/FeedbackContext';
import type { SchemeSummary } from '../../../domain/scheme';
import { filterByName } from '../../../domain/text';
import { useDuplicateScheme } from '../../../hooks/useSchemes';
import SchemeCard from './SchemeCard';

const MIN_SEARCHABLE_COUNT = 6;

interface Props {
  schemes: SchemeSummary[];
  onOpenScheme: (schemeId: string) => void;
}

export default function SchemeBoard({ schemes, onOpenScheme }: Props) {
  const { showToast } = useFeedback();
  const { run: runDuplicateScheme } = useDuplicateScheme();
  const [query, setQuery] = useState('');
  const visibleSchemes = useMemo(() => filterByName(schemes, query), [schemes, query]);

  const duplicateScheme = useCallback(
    (schemeId: string) =>
      runDuplicateScheme(schemeId, {
        onSuccess: copy =>
          showToast({
            message: `Created “${copy.name}”.`,
            action: { label: 'Open', onPress: () => onOpenScheme(copy.id) },
          }),
      }),
    [onOpenScheme, runDuplicateScheme, showToast],
  );

  return (
    <>
      <View className="gap-2 px-gutter pb-3">
        {(schemes.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
          <SearchField label="Search schemes" query={query} onChangeQuery={setQuery} />
        )}
        <EstimateCaveat />
      </View>
      <VirtualList
        hasTabBar
        data={visibleSchemes}
        scrollResetKey={query}
        keyExtractor={scheme => scheme.id}
        renderItem={({ item }) => (
          <SchemeCard scheme={item} onOpen={onOpenScheme} onDuplicate={duplicateScheme} />
        )}
        ListEmptyComponent={
          <StateMessage
            icon={SearchX}
            title="No schemes found"
            message="Try another part of the name."
          />
        }
      />
    </>
  );
}
