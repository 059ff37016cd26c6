import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Icon from '../../components/Icon';
import Typography from '../../components/Typography';
import { useProjectsQuery } from '../../hooks/useProjects';
import ProjectChooserSheet from './ProjectChooserSheet';

interface Props {
  projectId: string;
  onChange: (projectId: string) => void;
}

export default function ProjectField({ projectId, onChange }: Props) {
  const [isChoosing, setIsChoosing] = useState(false);
  const name = useProjectsQuery().data?.find(({ id }) => id === projectId)?.name ?? '';
  return (
    <View className="gap-1.5">
      <Typography variant="overline" aria-hidden>
        Project
      </Typography>
      <Pressable
        role="button"
        aria-label={`Project: ${name}`}
        onPress={() => setIsChoosing(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-medium border border-control px-3.5 py-3 active:opacity-60"
      >
        <Typography color="strong" className="flex-1">
          {name}
        </Typography>
        <Icon source={ChevronDown} color="muted" size={18} />
      </Pressable>
      {isChoosing && (
        <ProjectChooserSheet
          title="Choose a project"
          selectedProjectId={projectId}
          onChoose={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
