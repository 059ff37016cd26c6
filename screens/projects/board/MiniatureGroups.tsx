import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import GroupHeading from '../../../components/GroupHeading';
import SearchField from '../../../components/SearchField';
import StateMessage from '../../../components/StateMessage';
import VirtualList from '../../../components/VirtualList';
import { groupBy } from '../../../domain/collections';
import { MINIATURE_STATUSES, type MiniatureKind } from '../../../domain/miniature';
import type { MiniatureSummary } from '../../../domain/projectSummaries';
import { filterByName, formatCount, formatEnumLabel } from '../../../domain/text';
import MiniatureCard from './MiniatureCard';

type Row = MiniatureSummary | { id: string; heading: string; count: number };

function listRowsByStatus(miniatures: MiniatureSummary[]): Row[] {
  const groups = groupBy(miniatures, miniature => miniature.status);
  return MINIATURE_STATUSES.flatMap(status => {
    const group = groups.get(status);
    return group
      ? [{ id: status, heading: formatEnumLabel(status), count: group.length }, ...group]
      : [];
  });
}

interface Props {
  kind: MiniatureKind;
  miniatures: MiniatureSummary[];
}

export default function MiniatureGroups({ kind, miniatures }: Props) {
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () => listRowsByStatus(filterByName(miniatures, query)),
    [miniatures, query],
  );
  return (
    <>
      <View className="px-gutter pb-1 pt-2">
        <SearchField label={`Search ${kind}s`} query={query} onChangeQuery={setQuery} />
      </View>
      <VirtualList
        hasTabBar
        data={rows}
        scrollResetKey={query}
        keyExtractor={row => row.id}
        getItemType={row => ('heading' in row ? 'heading' : 'miniature')}
        renderItem={({ item: row }) =>
          'heading' in row ? (
            <GroupHeading
              title={row.heading}
              detail={formatCount(row.count, kind)}
              className="py-2"
            />
          ) : (
            <MiniatureCard miniature={row} hasProjectName />
          )
        }
        ListEmptyComponent={
          <StateMessage
            icon={SearchX}
            title={`No ${kind}s found`}
            message="Try another part of the name."
          />
        }
      />
    </>
  );
}
