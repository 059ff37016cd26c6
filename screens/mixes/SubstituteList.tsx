import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import EstimateCaveat from '../../components/EstimateCaveat';
import StateMessage from '../../components/StateMessage';
import Typography from '../../components/Typography';
import type { Paint } from '../../domain/bottle';
import { describeComparablePaints, isColorless } from '../../domain/paintKind';
import type { Substitute } from '../../domain/substitutes';

interface Props<Item> {
  original: Paint;
  substitutes: Substitute<Item>[];
  /** Where they come from, to follow a noun: "in stock". */
  sourceLabel: string;
  renderRow: (substitute: Substitute<Item>) => ReactElement;
}

export default function SubstituteList<Item>({
  original,
  substitutes,
  sourceLabel,
  renderRow,
}: Props<Item>) {
  const qualifier =
    original.swatchHex === null && !isColorless(original) ? ' with a similar name' : '';
  const description = `${describeComparablePaints(original)} ${sourceLabel}${qualifier}`;
  if (substitutes.length === 0) {
    return (
      <StateMessage
        icon={SearchX}
        title="Nothing to compare"
        message={`Found no ${description}. Try another list, or pick a bottle yourself.`}
      />
    );
  }
  return (
    <View className="gap-1">
      <Typography role="heading" variant="overline">
        {description}
      </Typography>
      {substitutes.some(({ distance }) => distance !== null) ? (
        <EstimateCaveat />
      ) : (
        <Typography variant="detail">Listed by name and finish. Check the label.</Typography>
      )}
      <View role="list" aria-label="Substitutes">
        {substitutes.map(renderRow)}
      </View>
    </View>
  );
}
