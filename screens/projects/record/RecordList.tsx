import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo } from 'react';
import { View } from 'react-native';
import EstimateCaveat from '../../../components/EstimateCaveat';
import ScrollContent from '../../../components/ScrollContent';
import StateMessage from '../../../components/StateMessage';
import Typography from '../../../components/Typography';
import VirtualList from '../../../components/VirtualList';
import { isFrozenStep } from '../../../domain/brushStep';
import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import { createPaintedRecord } from '../../../domain/paintedRecord';
import { formatCount } from '../../../domain/text';
import RecordedStepCard from './RecordedStepCard';
import SchemeComparison from './SchemeComparison';

interface Props {
  detail: MiniatureDetail;
}

export default function RecordList({ detail }: Props) {
  const { miniature, scheme, progress } = detail;
  const record = useMemo(() => createPaintedRecord(detail), [detail]);
  if (record.steps.length === 0) {
    return (
      <ScrollContent>
        <StateMessage
          icon={ScrollText}
          title="Nothing painted yet"
          message="Tick a brush step and its recipe is kept here with the date, even if the scheme changes."
        />
      </ScrollContent>
    );
  }
  return (
    <VirtualList
      data={record.steps}
      keyExtractor={step => step.id}
      renderItem={({ item }) => (
        <RecordedStepCard
          step={item}
          modelCount={miniature.modelCount}
          hasScheme={scheme !== null}
        />
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <View className="gap-0.5">
            <Typography role="heading" variant="title">
              {miniature.name}
            </Typography>
            <Typography variant="detail">
              {`${record.steps.length} of ${formatCount(progress.stepCount, 'step')} recorded`}
            </Typography>
          </View>
          <SchemeComparison record={record} scheme={scheme} />
          {record.steps.some(isFrozenStep) && <EstimateCaveat />}
        </View>
      }
    />
  );
}
