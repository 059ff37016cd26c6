import Typography from '../../components/Typography';
import { formatBackupTime } from './formatBackupTime';

interface Props {
  lastBackupAt: string | null;
}

export default function BackupStatus({ lastBackupAt }: Props) {
  return (
    <Typography variant="label">
      {lastBackupAt ? `Last backup: ${formatBackupTime(lastBackupAt)}` : 'No backup yet'}
    </Typography>
  );
}
