import { useState } from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import Typography from '../../components/Typography';
import { useImportScheme, usePickSchemeFile } from '../../hooks/useCsvImports';
import { useScreenDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import type { SchemeImport } from '../../services/imports/schemeImport';
import FileChooser from './FileChooser';
import SchemePreview from './scheme/SchemePreview';

export default function SchemeImportScreen({ navigation }: ScreenProps<'SchemeImport'>) {
  const pickFile = usePickSchemeFile();
  const importScheme = useImportScheme();
  const [draft, setDraft] = useState<SchemeImport | null>(null);
  const leaveScreen = useScreenDiscardGuard(draft !== null);

  function importAndOpenScheme(schemeImport: SchemeImport) {
    importScheme.run(schemeImport, {
      onSuccess: scheme => {
        leaveScreen();
        navigation.navigate('SchemeEditor', { schemeId: scheme.id });
      },
    });
  }

  return (
    <Screen
      footer={
        draft && (
          <Button
            label="Add scheme"
            isBusy={importScheme.isPending}
            onPress={() => importAndOpenScheme(draft)}
          />
        )
      }
    >
      <TopBar title="Import a scheme" onBack={navigation.goBack}>
        {draft && <Button label="Start over" variant="text" onPress={() => setDraft(null)} />}
      </TopBar>
      {draft ? (
        <SchemePreview {...draft} onChangeLinks={links => setDraft({ ...draft, links })} />
      ) : (
        <ScrollContent>
          <FileChooser
            title="A friend’s scheme"
            description="Ask them to open the scheme in Ferrule, choose Export, then Layer CSV, and send you the file."
            refusal={pickFile.refusal}
            isBusy={pickFile.isPending}
            onChooseFile={() => pickFile.run(undefined, { onSuccess: setDraft })}
          />
          <Typography variant="detail" className="text-center">
            It becomes a new scheme. Yours stay as they are.
          </Typography>
        </ScrollContent>
      )}
    </Screen>
  );
}
