import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { memo } from 'react';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import { hasStepsToPaint } from '../../../domain/miniature';
import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import { isRecordedStep } from '../../../domain/paintedRecord';
import type { StackNavigation } from '../../../navigation/types';

interface Props {
  detail: MiniatureDetail;
}

export default memo(function MiniatureFooter({ detail }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const { miniature, steps, progress } = detail;
  const routeParams = { miniatureId: miniature.id };
  return (
    <Footer>
      {hasStepsToPaint(miniature.status, progress) ? (
        <Button
          label={steps.some(isRecordedStep) ? 'Continue painting' : 'Start painting'}
          icon={Play}
          onPress={() => navigation.navigate('DeskMode', routeParams)}
        />
      ) : (
        <Button
          label="View as painted"
          icon={ScrollText}
          onPress={() => navigation.navigate('PaintedRecord', routeParams)}
        />
      )}
    </Footer>
  );
});
