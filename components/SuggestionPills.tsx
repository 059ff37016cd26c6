import { foldText } from '../domain/text';
import HorizontalScroll from './HorizontalScroll';
import Pill from './Pill';

const MAX_VISIBLE_COUNT = 8;

/** Partial text narrows the suggestions. Text that is itself one of them offers the others. */
function selectSuggestions(suggestions: readonly string[], text: string): string[] {
  const foldedText = foldText(text);
  const others = suggestions.filter(suggestion => foldText(suggestion) !== foldedText);
  const isComplete = others.length < suggestions.length;
  return isComplete
    ? others
    : others.filter(suggestion => foldText(suggestion).includes(foldedText));
}

interface Props {
  suggestions: readonly string[];
  text: string;
  onChoose: (suggestion: string) => void;
}

export default function SuggestionPills({ suggestions, text, onChoose }: Props) {
  const visibleSuggestions = selectSuggestions(suggestions, text).slice(0, MAX_VISIBLE_COUNT);
  if (visibleSuggestions.length === 0) {
    return null;
  }
  return (
    <HorizontalScroll>
      {visibleSuggestions.map(suggestion => (
        <Pill key={suggestion} label={suggestion} onPress={() => onChoose(suggestion)} />
      ))}
    </HorizontalScroll>
  );
}
