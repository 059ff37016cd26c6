import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import CheckMark from '../../components/CheckMark';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import StateMessage from '../../components/StateMessage';
import VirtualList from '../../components/VirtualList';
import { filterByName, formatEnumLabel, joinDetails } from '../../domain/text';
import { useProjectsQuery } from '../../hooks/useProjects';

interface Props {
  title: string;
  selectedProjectId: string | null;
  /** Called after the sheet has closed. */
  onChoose: (projectId: string) => void;
  onClose: () => void;
}

export default function ProjectChooserSheet({
  title,
  selectedProjectId,
  onChoose,
  onClose,
}: Props) {
  const projectsQuery = useProjectsQuery();
  const [query, setQuery] = useState('');

  function closeAndChoose(projectId: string) {
    onClose();
    onChoose(projectId);
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      {dismissModal => (
        <>
          <View className="px-gutter pb-2">
            <SearchField label="Search projects" query={query} onChangeQuery={setQuery} />
          </View>
          <QueryContent query={projectsQuery}>
            {projects => (
              <VirtualList
                data={filterByName(projects, query)}
                scrollResetKey={query}
                keyExtractor={project => project.id}
                renderItem={({ item: { id, name, status } }) => (
                  <ListRow
                    title={name}
                    subtitle={joinDetails(
                      formatEnumLabel(status),
                      id === selectedProjectId && 'Selected',
                    )}
                    trailing={id === selectedProjectId && <CheckMark isChecked />}
                    onPress={() => dismissModal(() => closeAndChoose(id))}
                  />
                )}
                ListEmptyComponent={
                  <StateMessage
                    icon={SearchX}
                    title="No projects found"
                    message={
                      projects.length > 0
                        ? 'Try another part of the name.'
                        : 'Create one on the Projects tab.'
                    }
                  />
                }
              />
            )}
          </QueryContent>
        </>
      )}
    </Sheet>
  );
}
