import { View } from 'react-native';
import CheckMark from '../../../components/CheckMark';
import PaintRow from '../../../components/PaintRow';
import ScrollContent from '../../../components/ScrollContent';
import Sheet from '../../../components/Sheet';
import { formatPaintOrigin } from '../../../domain/bottle';
import type { ImportCandidate, ReviewedRow } from '../../../domain/imports/rowReview';
import { joinDetails } from '../../../domain/text';

interface Props {
  row: ReviewedRow;
  chosen: ImportCandidate;
  onChoose: (candidate: ImportCandidate) => void;
  onClose: () => void;
}

export default function SuggestionSheet({ row, chosen, onChoose, onClose }: Props) {
  const { original, suggestions } = row;
  return (
    <Sheet title={`Which “${original.fields.name}”?`} onClose={onClose}>
      <ScrollContent>
        <View>
          {[...suggestions, original].map(candidate => (
            <PaintRow
              key={candidate.paintKey}
              paint={candidate.fields}
              subtitle={joinDetails(
                candidate === original && 'Keep as written',
                formatPaintOrigin(candidate.fields),
                candidate.existingBottle && 'Already there',
              )}
              trailing={<CheckMark isChecked={candidate === chosen} />}
              isChecked={candidate === chosen}
              hasDivider={candidate !== original}
              onPress={() => onChoose(candidate)}
            />
          ))}
        </View>
      </ScrollContent>
    </Sheet>
  );
}
