import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import IconButton from '../../../components/IconButton';
import MenuButton from '../../../components/MenuButton';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { sumBy } from '../../../domain/collections';
import { useExportProjectBrief } from '../../../hooks/usePdfExports';
import { useDeleteProject, useUpdateProject } from '../../../hooks/useProjects';
import type { ProjectOverview } from '../../../services/projects/projects';
import { describeDeletion } from '../describeDeletion';
import ProjectFormSheet from '../ProjectFormSheet';

interface Props {
  overview: ProjectOverview;
  onDeleted: () => void;
}

export default function ProjectActions({ overview, onDeleted }: Props) {
  const { project, summary, miniatures, photoCount } = overview;
  const { requestConfirmation } = useFeedback();
  const exportBrief = useExportProjectBrief();
  const updateProject = useUpdateProject();
  const deleteProject = useDeleteProject();
  const [isEditing, setIsEditing] = useState(false);
  const closeForm = () => setIsEditing(false);

  function confirmDeletion() {
    requestConfirmation({
      title: `Delete “${project.name}”?`,
      message: describeDeletion(
        {
          miniature: summary.progress.miniatureCount,
          unit: summary.progress.unitCount,
          'brush step': sumBy(miniatures, miniature => miniature.progress.stepCount),
          photo: photoCount,
        },
        'its Handbook ticks',
      ),
      confirmLabel: 'Delete project',
      isDestructive: true,
      onConfirm: () => deleteProject.run(project.id, { onSuccess: onDeleted }),
    });
  }

  return (
    <>
      <IconButton
        icon={Share}
        label="Export PDF brief"
        isBusy={exportBrief.isPending}
        onPress={() => exportBrief.run(project.id)}
      />
      <MenuButton
        label="Project actions"
        title={project.name}
        items={[
          { icon: Pencil, title: 'Edit project', onPress: () => setIsEditing(true) },
          { icon: Trash, title: 'Delete project', isDestructive: true, onPress: confirmDeletion },
        ]}
      />
      {isEditing && (
        <ProjectFormSheet
          project={project}
          onSubmit={fields =>
            updateProject.run({ projectId: project.id, fields }, { onSuccess: closeForm })
          }
          onClose={closeForm}
        />
      )}
    </>
  );
}
