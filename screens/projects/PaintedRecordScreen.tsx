import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { isFrozenStep } from '../../domain/brushStep';
import { useMiniatureQuery } from '../../hooks/useMiniatures';
import { useExportPaintedCard } from '../../hooks/usePdfExports';
import type { ScreenProps } from '../../navigation/types';
import PaintAnotherSheet from './record/PaintAnotherSheet';
import RecordList from './record/RecordList';

export default function PaintedRecordScreen({ navigation, route }: ScreenProps<'PaintedRecord'>) {
  const { miniatureId } = route.params;
  const miniatureQuery = useMiniatureQuery(miniatureId);
  const exportCard = useExportPaintedCard();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const hasRecipes = miniatureQuery.data?.steps.some(isFrozenStep);
  return (
    <Screen
      footer={
        hasRecipes && (
          <Button
            label="Paint another like this"
            icon={CopyPlus}
            onPress={() => setIsFormOpen(true)}
          />
        )
      }
    >
      <TopBar title="As painted" onBack={() => navigation.goBack()}>
        {hasRecipes && (
          <IconButton
            icon={Share}
            label="Export paint card"
            isBusy={exportCard.isPending}
            onPress={() => exportCard.run(miniatureId)}
          />
        )}
      </TopBar>
      <QueryContent query={miniatureQuery}>
        {detail => (
          <>
            <RecordList detail={detail} />
            {isFormOpen && (
              <PaintAnotherSheet detail={detail} onClose={() => setIsFormOpen(false)} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
