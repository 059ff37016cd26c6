import { memo } from 'react';
import BottleStatusTag from '../../../components/BottleStatusTag';
import PaintRow from '../../../components/PaintRow';
import { formatPaintOrigin } from '../../../domain/bottle';
import type { ImportCandidate } from '../../../domain/imports/rowReview';
import { formatCount, joinDetails } from '../../../domain/text';

interface Props {
  candidate: ImportCandidate;
}

/** Shows the bottle as it will be after the import. */
export default memo(function CandidateRow({ candidate }: Props) {
  const bottle = candidate.existingBottle ?? candidate.fields;
  return (
    <PaintRow
      paint={bottle}
      subtitle={joinDetails(
        formatPaintOrigin(bottle),
        bottle.quantity > 1 && formatCount(bottle.quantity, 'bottle'),
        `Line ${candidate.line}`,
      )}
      trailing={<BottleStatusTag status={bottle.status} />}
    />
  );
});
