import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ChoicePills from '../../../components/ChoicePills';
import StateMessage from '../../../components/StateMessage';
import VirtualList from '../../../components/VirtualList';
import { PROJECT_STATUSES } from '../../../domain/project';
import type { ProjectSummary } from '../../../domain/projectSummaries';
import ProjectCard from './ProjectCard';

const STATUS_FILTERS = ['all', ...PROJECT_STATUSES] as const;

interface Props {
  projects: ProjectSummary[];
}

export default function ProjectBoard({ projects }: Props) {
  const [filter, setFilter] = useState<(typeof STATUS_FILTERS)[number]>('all');
  return (
    <>
      <View className="px-gutter pb-1.5">
        <ChoicePills
          variant="filter"
          label="Filter by status"
          options={STATUS_FILTERS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <VirtualList
        hasTabBar
        data={projects.filter(project => filter === 'all' || project.status === filter)}
        scrollResetKey={filter}
        keyExtractor={project => project.id}
        renderItem={({ item }) => <ProjectCard project={item} />}
        ListEmptyComponent={
          <StateMessage
            icon={SearchX}
            title="No projects found"
            message="None of your projects has this status."
          >
            <Button label="Show all" variant="secondary" onPress={() => setFilter('all')} />
          </StateMessage>
        }
      />
    </>
  );
}
