import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';
import StateMessage from '../../components/StateMessage';
import { MINIATURE_KINDS } from '../../domain/miniature';
import type { ProjectFields } from '../../domain/project';
import { useCreateProject, useProjectsQuery } from '../../hooks/useProjects';
import type { StackNavigation } from '../../navigation/types';
import RestoreButton from '../backup/RestoreButton';
import TabHeader from '../TabHeader';
import MiniatureBoard from './board/MiniatureBoard';
import ProjectBoard from './board/ProjectBoard';
import NewMiniatureSheet from './NewMiniatureSheet';
import ProjectFormSheet from './ProjectFormSheet';

const BOARDS = ['project', ...MINIATURE_KINDS] as const;
const BOARD_LABELS = { project: 'Projects', miniature: 'Miniatures', unit: 'Units' };

export default function ProjectsScreen() {
  const navigation = useNavigation<StackNavigation>();
  const projectsQuery = useProjectsQuery();
  const createProject = useCreateProject();
  const [selectedBoard, setSelectedBoard] = useState<(typeof BOARDS)[number]>('project');
  const [isCreating, setIsCreating] = useState(false);
  const latestProject = projectsQuery.data?.[0];
  const board = latestProject ? selectedBoard : 'project';
  const openForm = () => setIsCreating(true);
  const closeForm = () => setIsCreating(false);

  function createAndOpenProject(fields: ProjectFields) {
    // `selectedBoard` can be left over from before the last project was deleted.
    setSelectedBoard('project');
    createProject.run(fields, {
      onSuccess: project => {
        closeForm();
        navigation.navigate('ProjectDetail', { projectId: project.id });
      },
    });
  }

  return (
    <Screen>
      <TabHeader
        title="Projects"
        primaryAction={
          <IconButton icon={Plus} label={`New ${board}`} variant="accent" onPress={openForm} />
        }
      />
      <QueryContent query={projectsQuery}>
        {projects =>
          projects.length > 0 ? (
            <>
              <View className="px-gutter pb-1">
                <SegmentedControl
                  label="Board"
                  options={BOARDS}
                  value={board}
                  onChange={setSelectedBoard}
                  getLabel={option => BOARD_LABELS[option]}
                />
              </View>
              {board === 'project' ? (
                <ProjectBoard projects={projects} />
              ) : (
                <MiniatureBoard key={board} kind={board} onCreate={openForm} />
              )}
            </>
          ) : (
            <ScrollContent hasTabBar>
              <StateMessage
                icon={LayoutGrid}
                title="No projects yet"
                message="A project holds an army, a warband or a single figure, and remembers how you painted it."
              >
                <Button label="Create a project" icon={Plus} onPress={openForm} />
                <RestoreButton />
              </StateMessage>
            </ScrollContent>
          )
        }
      </QueryContent>
      {isCreating &&
        (latestProject && board !== 'project' ? (
          <NewMiniatureSheet projectId={latestProject.id} kind={board} onClose={closeForm} />
        ) : (
          <ProjectFormSheet onSubmit={createAndOpenProject} onClose={closeForm} />
        ))}
    </Screen>
  );
}
