import { View } from 'react-native';
import InlineError from '../../../components/InlineError';
import Pill from '../../../components/Pill';
import Typography from '../../../components/Typography';
import { COMMON_ADDITIVES } from '../../../domain/additiveLabels';
import { filterByName, foldText } from '../../../domain/text';
import { getInputError, shortTextSchema } from '../../../domain/validation';

interface Props {
  query: string;
  onChoose: (additive: { label: string; parts: number | null }) => void;
}

/** Offers additives that are a plain label: the common ones, and whatever was typed. */
export default function AdditiveLabelPills({ query, onChoose }: Props) {
  const typedLabel = query.trim();
  const labelError = getInputError(shortTextSchema, typedLabel);
  const isNewLabel =
    typedLabel !== '' &&
    !COMMON_ADDITIVES.some(({ name }) => foldText(name) === foldText(typedLabel));
  return (
    <View className="gap-0.5 py-2">
      <Typography variant="overline">Without a bottle</Typography>
      <View className="flex-row flex-wrap gap-x-2">
        {filterByName(COMMON_ADDITIVES, query).map(({ name, parts }) => (
          <Pill key={name} label={name} onPress={() => onChoose({ label: name, parts })} />
        ))}
        {isNewLabel && !labelError && (
          <Pill
            label={`Use “${typedLabel}”`}
            onPress={() => onChoose({ label: typedLabel, parts: null })}
          />
        )}
      </View>
      <InlineError message={labelError} />
      {typedLabel === '' && (
        <Typography variant="detail">For anything else, type its name above.</Typography>
      )}
    </View>
  );
}
