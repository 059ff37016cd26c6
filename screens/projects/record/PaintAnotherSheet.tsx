import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import SegmentedControl from '../../../components/SegmentedControl';
import Typography from '../../../components/Typography';
import { isFrozenStep } from '../../../domain/brushStep';
import type { MiniatureFields } from '../../../domain/miniature';
import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import { appendNameSuffix } from '../../../domain/scheme';
import { usePaintAnother } from '../../../hooks/useMiniatures';
import type { StackNavigation } from '../../../navigation/types';
import type { RecipeSource } from '../../../services/projects/paintAnother';
import MiniatureFormSheet from '../MiniatureFormSheet';

const SOURCES: Record<RecipeSource, { label: string; description: string }> = {
  paintedRecord: {
    label: 'As painted',
    description:
      'The recorded steps become a scheme of their own. A bottle you have deleted since comes back on your wishlist.',
  },
  currentScheme: {
    label: 'Today’s scheme',
    description:
      'It gets the steps as they are today. Steps from a scheme follow its later changes.',
  },
};

interface Props {
  detail: MiniatureDetail;
  onClose: () => void;
}

export default function PaintAnotherSheet({
  detail: { miniature, scheme, steps },
  onClose,
}: Props) {
  const navigation = useNavigation<StackNavigation>();
  const paintAnother = usePaintAnother();
  const hasRecord = steps.some(isFrozenStep);
  const [source, setSource] = useState<RecipeSource>(hasRecord ? 'paintedRecord' : 'currentScheme');

  function createAndOpenMiniature(fields: MiniatureFields) {
    paintAnother.run(
      { miniatureId: miniature.id, source, fields },
      {
        onSuccess: ({ id }) => {
          onClose();
          navigation.push('MiniatureDetail', { miniatureId: id });
        },
      },
    );
  }

  return (
    <MiniatureFormSheet
      title="Paint another"
      submitLabel="Add to project"
      initialFields={{
        ...miniature,
        name: appendNameSuffix(miniature.name, '2'),
        status: 'unprimed',
        nextAction: null,
      }}
      onSubmit={createAndOpenMiniature}
      onClose={onClose}
    >
      <View className="gap-2">
        {hasRecord && scheme && (
          <SegmentedControl
            label="Recipes"
            options={['paintedRecord', 'currentScheme']}
            value={source}
            onChange={setSource}
            getLabel={option => SOURCES[option].label}
          />
        )}
        <Typography variant="detail">{SOURCES[source].description}</Typography>
      </View>
    </MiniatureFormSheet>
  );
}
