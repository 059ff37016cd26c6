import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useExportAllData } from '../../hooks/useCsvExports';
import type { BackupFlow } from '../../hooks/useBackup';
import DeleteAllSheet from './DeleteAllSheet';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

interface Props {
  lastBackupAt: string | null;
  backupFlow: BackupFlow;
}

export default function DataGroup({ lastBackupAt, backupFlow }: Props) {
  const exportAllData = useExportAllData();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <SettingsGroup title="Your data">
      <SettingsRow
        icon={FileSpreadsheet}
        title="Export all data as CSV"
        subtitle={
          exportAllData.isPending
            ? `Exporting… ${Math.round(100 * exportAllData.progress)}%`
            : 'For spreadsheets. Not a backup.'
        }
        isBusy={exportAllData.isPending}
        onPress={exportAllData.run}
      />
      <SettingsRow
        icon={Trash}
        title="Delete all data"
        isDestructive
        hasDivider={false}
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      {isDeleteSheetOpen && (
        <DeleteAllSheet
          lastBackupAt={lastBackupAt}
          backupFlow={backupFlow}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </SettingsGroup>
  );
}
