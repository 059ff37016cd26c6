import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import VirtualList from '../../components/VirtualList';
import { useProjectQuery } from '../../hooks/useProjects';
import type { ScreenProps } from '../../navigation/types';
import MiniatureCard from './board/MiniatureCard';
import ProjectActions from './project/ProjectActions';
import ProjectHeader from './project/ProjectHeader';

export default function ProjectDetailScreen({ navigation, route }: ScreenProps<'ProjectDetail'>) {
  const projectQuery = useProjectQuery(route.params.projectId);
  const goBack = () => navigation.goBack();
  return (
    <Screen>
      <TopBar onBack={goBack}>
        {projectQuery.data && <ProjectActions overview={projectQuery.data} onDeleted={goBack} />}
      </TopBar>
      <QueryContent query={projectQuery}>
        {overview => (
          <VirtualList
            data={overview.miniatures}
            keyExtractor={miniature => miniature.id}
            renderItem={({ item }) => <MiniatureCard miniature={item} />}
            ListHeaderComponent={<ProjectHeader overview={overview} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
