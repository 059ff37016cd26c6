import Notice from '../../../components/Notice';
import { getLayerTitle } from '../../../domain/layer';
import type { PaintedRecord } from '../../../domain/paintedRecord';
import type { Scheme } from '../../../domain/scheme';
import { formatCount } from '../../../domain/text';

interface Props {
  record: PaintedRecord;
  scheme: Scheme | null;
}

export default function SchemeComparison({ record, scheme }: Props) {
  if (scheme === null) {
    return <Notice tone="neutral" message="There is no scheme to compare this record with." />;
  }
  const { divergedStepCount, addedLayers, isReordered } = record;
  const differences = [
    divergedStepCount > 0 && `${formatCount(divergedStepCount, 'step')} changed or removed.`,
    isReordered && 'The order has changed.',
    addedLayers.length > 0 && `Added since: ${addedLayers.map(getLayerTitle).join(', ')}.`,
  ].filter(Boolean);
  return differences.length > 0 ? (
    <Notice
      tone="caution"
      message={`Today’s “${scheme.name}” differs from this record. ${differences.join(' ')}`}
    />
  ) : (
    <Notice tone="good" message={`These steps are unchanged in today’s “${scheme.name}”.`} />
  );
}
