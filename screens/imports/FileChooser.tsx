import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SourceCard from './SourceCard';

interface Props {
  title: string;
  description: string;
  /** Why the last file could not be used. */
  refusal: string | null;
  isBusy: boolean;
  onChooseFile: () => void;
}

export default function FileChooser({ title, description, refusal, isBusy, onChooseFile }: Props) {
  return (
    <SourceCard title={title} description={description}>
      {refusal !== null && (
        <View role="alert" aria-live="polite">
          <Notice tone="danger" message={refusal} />
        </View>
      )}
      <Button
        label="Choose a CSV file"
        icon={FileSpreadsheet}
        isBusy={isBusy}
        onPress={onChooseFile}
      />
    </SourceCard>
  );
}
