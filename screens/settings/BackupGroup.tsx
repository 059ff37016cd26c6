import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { View } from 'react-native';
import Typography from '../../components/Typography';
import { type BackupFlow, useLibraryCountsQuery, useRestoreBackup } from '../../hooks/useBackup';
import BackupButton from '../backup/BackupButton';
import BackupStatus from '../backup/BackupStatus';
import RestoreSheet from '../backup/RestoreSheet';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

interface Props {
  lastBackupAt: string | null;
  backupFlow: BackupFlow;
}

export default function BackupGroup({ lastBackupAt, backupFlow }: Props) {
  const restoreFlow = useRestoreBackup();
  const countsQuery = useLibraryCountsQuery();
  return (
    <SettingsGroup title="Backup">
      <View className="gap-3 border-b border-rule pb-4 pt-3">
        <View className="gap-1">
          <BackupStatus lastBackupAt={lastBackupAt} />
          <Typography variant="detail">
            Uninstalling Ferrule erases its data. A backup is one file with every record and photo.
            Keep it somewhere other than this phone.
          </Typography>
        </View>
        <BackupButton flow={backupFlow} label="Back up now" />
      </View>
      <SettingsRow
        icon={ArchiveRestore}
        title="Restore a backup"
        subtitle={
          backupFlow.isPending
            ? 'Available once the backup ends'
            : 'Review it before it replaces anything'
        }
        hasDivider={false}
        isBusy={restoreFlow.step.name === 'picking'}
        onPress={backupFlow.isPending ? undefined : restoreFlow.start}
      />
      <RestoreSheet flow={restoreFlow} currentCounts={countsQuery.data} />
    </SettingsGroup>
  );
}
