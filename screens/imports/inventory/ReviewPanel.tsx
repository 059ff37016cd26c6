import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import ChoicePills from '../../../components/ChoicePills';
import VirtualList from '../../../components/VirtualList';
import {
  type ImportChoices,
  type InventoryReview,
  getChosenCandidate,
  listOpenSuggestions,
  planImport,
} from '../../../domain/imports/importPlan';
import type { ImportProblem } from '../../../domain/imports/importRow';
import type { ImportCandidate, ReviewedRow } from '../../../domain/imports/rowReview';
import CandidateRow from './CandidateRow';
import ImportFooter from './ImportFooter';
import ProblemRow from './ProblemRow';
import SectionNotice, { type ReviewSection } from './SectionNotice';
import SuggestionRow from './SuggestionRow';
import SuggestionSheet from './SuggestionSheet';

const SECTIONS: readonly ReviewSection[] = ['problems', 'suggestions', 'additions', 'existing'];
const SECTION_LABELS: Record<ReviewSection, string> = {
  problems: 'Unreadable',
  suggestions: 'Suggestions',
  additions: 'New',
  existing: 'Already there',
};

type Item = ImportProblem | ReviewedRow | ImportCandidate;

interface Props {
  review: InventoryReview;
  header: ReactNode;
  onImported: (addedCount: number) => void;
}

export default function ReviewPanel({ review, header, onImported }: Props) {
  const [choices, setChoices] = useState<ImportChoices>(new Map());
  const [selectedSection, setSelectedSection] = useState<ReviewSection | null>(null);
  const [openRow, setOpenRow] = useState<ReviewedRow | null>(null);
  const plan = useMemo(() => planImport(review, choices), [review, choices]);
  const suggestedRows = useMemo(
    () => review.rows.filter(row => row.suggestions.length > 0),
    [review],
  );
  const itemsBySection = useMemo<Record<ReviewSection, Item[]>>(
    () => ({ ...plan, additions: [...plan.additions.values()], suggestions: suggestedRows }),
    [plan, suggestedRows],
  );
  const sections = SECTIONS.filter(name => itemsBySection[name].length > 0);
  const section = sections.find(name => name === selectedSection) ?? sections[0] ?? 'additions';

  const chooseCandidates = useCallback((candidates: ImportCandidate[]) => {
    const entries = candidates.map(candidate => [candidate.line, candidate] as const);
    setChoices(previous => new Map([...previous, ...entries]));
  }, []);

  function renderItem({ item }: { item: Item }) {
    if ('message' in item) {
      return <ProblemRow problem={item} />;
    }
    if ('fields' in item) {
      return <CandidateRow candidate={item} />;
    }
    const chosen = getChosenCandidate(item, choices);
    return (
      <SuggestionRow row={item} chosen={chosen} onChoose={chooseCandidates} onOpen={setOpenRow} />
    );
  }

  return (
    <>
      <VirtualList
        data={itemsBySection[section]}
        extraData={choices}
        getItemType={() => section}
        renderItem={renderItem}
        ListHeaderComponent={
          <View className="gap-3 pb-1 pt-1">
            <View className="gap-4">{header}</View>
            <ChoicePills
              variant="filter"
              label="Rows"
              options={sections}
              value={section}
              getLabel={name => `${SECTION_LABELS[name]} ${itemsBySection[name].length}`}
              onChange={setSelectedSection}
            />
            <SectionNotice
              section={section}
              openSuggestions={listOpenSuggestions(suggestedRows, choices)}
              onAccept={chooseCandidates}
            />
          </View>
        }
      />
      <ImportFooter plan={plan} onImported={onImported} />
      {openRow && (
        <SuggestionSheet
          row={openRow}
          chosen={getChosenCandidate(openRow, choices)}
          onChoose={candidate => {
            chooseCandidates([candidate]);
            setOpenRow(null);
          }}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}
