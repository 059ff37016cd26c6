import Archive from 'lucide-react-native/icons/archive';
import Button from '../../components/Button';
import TaskProgress from '../../components/TaskProgress';
import type { BackupFlow } from '../../hooks/useBackup';

interface Props {
  flow: BackupFlow;
  label: string;
  variant?: 'primary' | 'secondary';
}

/** Becomes a progress bar while the backup runs. */
export default function BackupButton({ flow, label, variant }: Props) {
  return flow.isPending ? (
    <TaskProgress label="Backing up" progress={flow.progress} />
  ) : (
    <Button label={label} icon={Archive} variant={variant} onPress={flow.start} />
  );
}
