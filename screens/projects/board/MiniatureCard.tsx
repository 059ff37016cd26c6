import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import ProgressBar from '../../../components/ProgressBar';
import Typography from '../../../components/Typography';
import { formatMiniatureKind } from '../../../domain/miniature';
import type { MiniatureSummary } from '../../../domain/projectSummaries';
import { formatCount, joinDetails } from '../../../domain/text';
import type { StackNavigation } from '../../../navigation/types';
import BoardCard from './BoardCard';

interface Props {
  miniature: MiniatureSummary;
  /** Shows the project in place of the kind, for a list that holds one kind from every project. */
  hasProjectName?: boolean;
}

export default memo(function MiniatureCard({ miniature, hasProjectName = false }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const { id, name, projectName, modelCount, status, progress, nextAction } = miniature;
  const hasProgress = status !== 'done' && progress.stepCount > 0;
  const description = hasProjectName
    ? joinDetails(projectName, formatCount(modelCount, 'model'))
    : formatMiniatureKind(miniature);
  return (
    <BoardCard
      name={name}
      status={status}
      nextAction={nextAction}
      deskMiniature={miniature}
      onPress={() => navigation.navigate('MiniatureDetail', { miniatureId: id })}
    >
      <Typography variant="detail">
        {joinDetails(
          description,
          hasProgress && `${progress.doneStepCount} of ${formatCount(progress.stepCount, 'step')}`,
        )}
      </Typography>
      {hasProgress && (
        <ProgressBar label="Steps done" value={progress.doneStepCount} max={progress.stepCount} />
      )}
    </BoardCard>
  );
});
