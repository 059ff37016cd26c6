import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { type ProjectSummary, getNextActionOwnerName } from '../../../domain/projectSummaries';
import type { StackNavigation } from '../../../navigation/types';
import ModelProgress from '../ModelProgress';
import ProjectCover from '../ProjectCover';
import BoardCard from './BoardCard';

interface Props {
  project: ProjectSummary;
}

export default memo(function ProjectCard({ project }: Props) {
  const navigation = useNavigation<StackNavigation>();
  return (
    <BoardCard
      name={project.name}
      status={project.status}
      cover={<ProjectCover project={project} />}
      nextAction={project.nextAction}
      nextActionOwnerName={getNextActionOwnerName(project)}
      deskMiniature={project.activeMiniature}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    >
      <ModelProgress progress={project.progress} />
    </BoardCard>
  );
});
