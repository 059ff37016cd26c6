import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import CheckMark from '../../../components/CheckMark';
import IconButton from '../../../components/IconButton';
import PaintRow from '../../../components/PaintRow';
import Swatch from '../../../components/Swatch';
import { formatPaintOrigin, getCoverage } from '../../../domain/bottle';
import type { ImportCandidate, ReviewedRow } from '../../../domain/imports/rowReview';
import { joinDetails } from '../../../domain/text';

const LABEL_FIELDS = ['name', 'brand', 'range'] as const;

interface Props {
  row: ReviewedRow;
  chosen: ImportCandidate;
  onChoose: (candidates: ImportCandidate[]) => void;
  onOpen: (row: ReviewedRow) => void;
}

/** Quotes only what the suggestion would replace. */
function describeOriginal({ line, fields }: ImportCandidate, suggestion: ImportCandidate): string {
  const replacedText = joinDetails(
    ...LABEL_FIELDS.map(field => fields[field] !== suggestion.fields[field] && fields[field]),
  );
  return replacedText ? `Line ${line} says “${replacedText}”` : `Line ${line} fits several paints`;
}

export default memo(function SuggestionRow({ row, chosen, onChoose, onOpen }: Props) {
  const { original, suggestions } = row;
  const isAccepted = chosen !== original;
  const suggestion = isAccepted ? chosen : (suggestions[0] ?? original);
  const { fields, existingBottle } = suggestion;
  const origin = joinDetails(formatPaintOrigin(fields), existingBottle && 'Already there');
  return (
    <PaintRow
      paint={fields}
      leading={
        <>
          <CheckMark isChecked={isAccepted} />
          <Swatch hex={fields.swatchHex} coverage={getCoverage(fields)} size="small" />
        </>
      }
      subtitle={`${origin}\n${describeOriginal(original, suggestion)}`}
      isChecked={isAccepted}
      onPress={() => onChoose([isAccepted ? original : suggestion])}
      accessory={
        suggestions.length > 1 && (
          <IconButton
            icon={Ellipsis}
            label={`Other suggestions for ${original.fields.name}`}
            onPress={() => onOpen(row)}
          />
        )
      }
    />
  );
});
