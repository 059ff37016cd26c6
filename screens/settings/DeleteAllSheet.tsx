import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ScrollContent from '../../components/ScrollContent';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import Typography from '../../components/Typography';
import { useFeedback } from '../../contexts/FeedbackContext';
import type { BackupFlow } from '../../hooks/useBackup';
import { useDeleteAllData } from '../../hooks/useSettings';
import BackupButton from '../backup/BackupButton';
import BackupStatus from '../backup/BackupStatus';

const CONFIRMATION_WORD = 'DELETE';

interface Props {
  lastBackupAt: string | null;
  backupFlow: BackupFlow;
  onClose: () => void;
}

export default function DeleteAllSheet({ lastBackupAt, backupFlow, onClose }: Props) {
  const { showToast } = useFeedback();
  const deleteAllData = useDeleteAllData();
  const [typedWord, setTypedWord] = useState('');
  const isConfirmed = typedWord.trim().toUpperCase() === CONFIRMATION_WORD;

  function finishDeletion() {
    onClose();
    showToast({ message: 'All data deleted.' });
  }

  return (
    <Sheet
      title="Delete all data"
      onClose={onClose}
      footer={
        <>
          {/* In the footer, so that it stays above the keyboard on a small phone. */}
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedWord}
            onChangeText={setTypedWord}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Button
            label="Delete everything"
            variant="danger"
            isDisabled={!isConfirmed || backupFlow.isPending}
            isBusy={deleteAllData.isPending}
            onPress={() => deleteAllData.run(undefined, { onSuccess: finishDeletion })}
          />
        </>
      }
    >
      <ScrollContent>
        <Typography>
          This erases every project, scheme, bottle and photo in Ferrule, and resets its settings.
          It can’t be undone. Your photo library and the files you saved elsewhere are not touched.
        </Typography>
        <View className="gap-3 rounded-medium bg-well p-4">
          <BackupStatus lastBackupAt={lastBackupAt} />
          <BackupButton flow={backupFlow} label="Back up first" variant="secondary" />
        </View>
      </ScrollContent>
    </Sheet>
  );
}
