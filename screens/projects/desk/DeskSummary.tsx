import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Button from '../../../components/Button';
import ScrollContent from '../../../components/ScrollContent';
import StateMessage from '../../../components/StateMessage';
import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import type { StackNavigation } from '../../../navigation/types';
import MiniatureStatusSuggestion from '../miniature/MiniatureStatusSuggestion';

interface Props {
  detail: MiniatureDetail;
}

export default function DeskSummary({ detail }: Props) {
  const navigation = useNavigation<StackNavigation>();
  return (
    <ScrollContent>
      <MiniatureStatusSuggestion detail={detail} />
      <StateMessage
        icon={CheckCheck}
        title="Every step is done"
        message="Each recipe is recorded as you painted it, whatever happens to the scheme."
      >
        <Button
          label="View as painted"
          variant="secondary"
          onPress={() => navigation.replace('PaintedRecord', { miniatureId: detail.miniature.id })}
        />
      </StateMessage>
    </ScrollContent>
  );
}
