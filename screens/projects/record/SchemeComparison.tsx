import Notice from '../../../components/Notice';
import { getLayerTitle } from '../../../domain/layer';
import type { PaintedRecord } from '../../../domain/paintedRecord';
import type { Scheme } from '../../../domain/scheme';
import { formatCount } from '../../../domain/text';

const MAX_NAMED_LAYER_COUNT = 3;

function describeLayers(layers: PaintedRecord['unrecordedLayers']): string {
  return layers.length > MAX_NAMED_LAYER_COUNT
    ? formatCount(layers.length, 'layer')
    : layers.map(getLayerTitle).join(', ');
}

interface Props {
  record: PaintedRecord;
  scheme: Scheme | null;
}

export default function SchemeComparison({ record, scheme }: Props) {
  if (scheme === null) {
    return <Notice tone="neutral" message="There is no scheme to compare this record with." />;
  }
  const { divergedStepCount, unrecordedLayers, isReordered } = record;
  const sentences = [
    divergedStepCount > 0
      ? `Today’s “${scheme.name}” differs in ${formatCount(divergedStepCount, 'step')}.`
      : `These recipes are unchanged in today’s “${scheme.name}”.`,
    isReordered && 'Its layers are in a different order.',
    unrecordedLayers.length > 0 && `Not in this record: ${describeLayers(unrecordedLayers)}.`,
  ];
  return (
    <Notice
      tone={divergedStepCount > 0 || isReordered ? 'caution' : 'neutral'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
