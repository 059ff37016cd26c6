import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Typography from '../../components/Typography';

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
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography color="muted">{description}</Typography>
      </View>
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
    </Card>
  );
}
