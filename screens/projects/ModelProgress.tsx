import { View } from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Typography from '../../components/Typography';
import { type ProjectProgress, formatProjectProgress } from '../../domain/project';

interface Props {
  progress: ProjectProgress;
}

export default function ModelProgress({ progress }: Props) {
  const { doneModelCount, modelCount } = progress;
  return (
    <View className="gap-2">
      <Typography variant="detail">{formatProjectProgress(progress)}</Typography>
      {modelCount > 0 && (
        <ProgressBar label="Models done" value={doneModelCount} max={modelCount} />
      )}
    </View>
  );
}
