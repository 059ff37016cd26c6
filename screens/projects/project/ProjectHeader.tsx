import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import GroupHeading from '../../../components/GroupHeading';
import Typography from '../../../components/Typography';
import { MINIATURE_KINDS, type MiniatureKind } from '../../../domain/miniature';
import { PROJECT_STATUSES, type ProjectFields } from '../../../domain/project';
import { getNextActionOwnerName } from '../../../domain/projectSummaries';
import { suggestProjectStatus } from '../../../domain/statusSuggestion';
import { formatEnumLabel } from '../../../domain/text';
import { useUpdateProject } from '../../../hooks/useProjects';
import type { ProjectOverview } from '../../../services/projects/projects';
import PhotoStrip from '../../photos/PhotoStrip';
import ModelProgress from '../ModelProgress';
import NewMiniatureSheet from '../NewMiniatureSheet';
import NextActionCard from '../NextActionCard';
import ProjectCover from '../ProjectCover';
import StatusButton from '../StatusButton';
import StatusSuggestion from '../StatusSuggestion';

interface Props {
  overview: ProjectOverview;
}

export default function ProjectHeader({ overview: { project, summary, miniatures } }: Props) {
  const updateProject = useUpdateProject();
  const [newKind, setNewKind] = useState<MiniatureKind | null>(null);

  function saveFields(fields: Partial<ProjectFields>, onSuccess?: () => void) {
    updateProject.run({ projectId: project.id, fields }, { onSuccess });
  }

  return (
    <View className="gap-3 pb-3">
      <View className="overflow-hidden rounded-large">
        <ProjectCover project={summary} />
      </View>
      <View className="pb-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Typography role="heading" variant="title" className="max-w-full">
            {project.name}
          </Typography>
          <StatusButton
            status={project.status}
            options={PROJECT_STATUSES}
            onChange={status => saveFields({ status })}
          />
        </View>
        <ModelProgress progress={summary.progress} />
      </View>
      <NextActionCard
        nextAction={summary.nextAction}
        ownerName={getNextActionOwnerName(summary)}
        typedText={project.nextAction}
        onSaveText={(nextAction, onSuccess) => saveFields({ nextAction }, onSuccess)}
      />
      <StatusSuggestion
        status={suggestProjectStatus(project.status, miniatures)}
        onAccept={status => saveFields({ status })}
      />
      {project.notes !== '' && (
        <View className="gap-1 pt-1">
          <Typography variant="overline">Notes</Typography>
          <Typography selectable>{project.notes}</Typography>
        </View>
      )}
      <PhotoStrip owner={{ ownerType: 'project', ownerId: project.id }} projectId={project.id} />
      <GroupHeading title="Miniatures and units" className="pt-2" />
      <View className="flex-row flex-wrap gap-2">
        {MINIATURE_KINDS.map(kind => (
          <Button
            key={kind}
            label={formatEnumLabel(kind)}
            accessibleName={`Add a ${kind}`}
            icon={Plus}
            variant="dashed"
            onPress={() => setNewKind(kind)}
            className="grow basis-32"
          />
        ))}
      </View>
      {newKind && (
        <NewMiniatureSheet projectId={project.id} kind={newKind} onClose={() => setNewKind(null)} />
      )}
    </View>
  );
}
