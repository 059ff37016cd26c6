import { useState } from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import Typography from '../../components/Typography';
import { useFeedback } from '../../contexts/FeedbackContext';
import { formatCount } from '../../domain/text';
import { usePickInventoryFile } from '../../hooks/useCsvImports';
import { useScreenDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import type { InventorySource } from '../../services/imports/inventoryImport';
import FileChooser from './FileChooser';
import InventoryPreview from './inventory/InventoryPreview';
import PastedListCard from './inventory/PastedListCard';

export default function InventoryImportScreen({ navigation }: ScreenProps<'InventoryImport'>) {
  const { showToast } = useFeedback();
  const pickFile = usePickInventoryFile();
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<InventorySource | null>(null);
  const leaveScreen = useScreenDiscardGuard(source !== null || pastedText.trim() !== '');

  function finishImport(addedCount: number) {
    showToast({ message: `Added ${formatCount(addedCount, 'paint')}.` });
    leaveScreen();
  }

  return (
    <Screen>
      <TopBar title="Import paints" onBack={navigation.goBack}>
        {source && <Button label="Start over" variant="text" onPress={() => setSource(null)} />}
      </TopBar>
      {source ? (
        <InventoryPreview source={source} onImported={finishImport} />
      ) : (
        <ScrollContent>
          <FileChooser
            title="From a file"
            description="An export from Ferrule or paintRack, or your own spreadsheet saved as CSV."
            refusal={pickFile.refusal}
            isBusy={pickFile.isPending}
            onChooseFile={() => pickFile.run(undefined, { onSuccess: setSource })}
          />
          <PastedListCard
            text={pastedText}
            onChangeText={setPastedText}
            onSubmit={list => setSource({ ...list, title: 'Pasted list' })}
          />
          <Typography variant="detail" className="text-center">
            You review everything first. Paints you already have stay as they are.
          </Typography>
        </ScrollContent>
      )}
    </Screen>
  );
}
