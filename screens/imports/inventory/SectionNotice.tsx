import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import type { ImportCandidate } from '../../../domain/imports/rowReview';

export type ReviewSection = 'problems' | 'suggestions' | 'additions' | 'existing';

interface Props {
  section: ReviewSection;
  openSuggestions: ImportCandidate[];
  onAccept: (suggestions: ImportCandidate[]) => void;
}

export default function SectionNotice({ section, openSuggestions, onAccept }: Props) {
  switch (section) {
    case 'problems':
      return (
        <Notice
          tone="caution"
          message="These rows will be skipped. You can fix them and import again: nothing is added twice."
        />
      );
    case 'suggestions':
      return (
        <Notice message="Tick a catalog paint to use its name and approximate swatch. Other rows are added as written.">
          {openSuggestions.length > 0 && (
            <Button label="Accept all" variant="text" onPress={() => onAccept(openSuggestions)} />
          )}
        </Notice>
      );
    case 'existing':
      return (
        <Notice tone="neutral" message="These are on your shelf already and stay as they are." />
      );
    case 'additions':
      return null;
  }
}
