import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import { useUpdateSettings } from '../../hooks/useSettings';
import type { Checklist } from '../../services/handbook/checklist';
import ProjectChooserSheet from '../projects/ProjectChooserSheet';

interface Props {
  checklist: Checklist;
}

export default function ProjectSelector({ checklist: { project, hasProjects } }: Props) {
  const updateSettings = useUpdateSettings();
  const [isChoosing, setIsChoosing] = useState(false);

  if (!hasProjects) {
    return (
      <Notice message="To tick an article’s checks, first create a project on the Projects tab." />
    );
  }
  return (
    <Card className="px-4 py-0.5">
      <ActionRow
        icon={ListChecks}
        title={project?.name ?? 'Choose a project'}
        subtitle={project ? 'Ticks are kept for this project' : 'Each project keeps its own ticks'}
        trailing={<Icon source={ChevronsUpDown} color="muted" size={18} />}
        hasDivider={false}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ProjectChooserSheet
          title="Tick checks for"
          selectedProjectId={project?.id ?? null}
          onChoose={handbookProjectId => updateSettings.run({ handbookProjectId })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}
