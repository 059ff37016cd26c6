import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FallbackProps } from 'react-error-boundary';
import Button from '../../components/Button';
import { useSaveBackup } from '../../hooks/useBackup';
import BackupButton from '../backup/BackupButton';
import ProblemScreen from './ProblemScreen';

/** Offers a backup too, in case the error recurs and Settings cannot be reached. */
export default function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const backupFlow = useSaveBackup();
  return (
    <ProblemScreen
      icon={CircleAlert}
      title="Something went wrong"
      message="Ferrule couldn’t show that screen. Everything you had saved is still here."
    >
      <Button label="Back to Projects" onPress={resetErrorBoundary} />
      <BackupButton flow={backupFlow} label="Back up now" variant="secondary" />
    </ProblemScreen>
  );
}
