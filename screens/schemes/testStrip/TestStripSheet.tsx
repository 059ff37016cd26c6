import { useState } from 'react';
import { View } from 'react-native';
import Notice from '../../../components/Notice';
import ScrollContent from '../../../components/ScrollContent';
import Sheet from '../../../components/Sheet';
import { useFeedback } from '../../../contexts/FeedbackContext';
import type { Bottle } from '../../../domain/bottle';
import { createTestStrip } from '../../../domain/mixing';
import type { MixIngredient } from '../../../domain/recipe';
import StripPaintButton from './StripPaintButton';
import StripSteps from './StripSteps';

interface Props {
  ingredients: MixIngredient<Bottle>[];
  onApply: (ingredients: MixIngredient<Bottle>[]) => void;
  onClose: () => void;
}

export default function TestStripSheet({ ingredients, onApply, onClose }: Props) {
  const { requestConfirmation } = useFeedback();
  const [bottleA, setBottleA] = useState(ingredients[0]?.bottle);
  const [bottleB, setBottleB] = useState(ingredients[1]?.bottle);
  const bottleWithoutSwatch = [bottleA, bottleB].find(bottle => bottle?.swatchHex === null);

  function applyAfterConfirmation(newIngredients: MixIngredient<Bottle>[]) {
    const replacedNames = ingredients
      .filter(({ bottle }) => bottle.id !== bottleA?.id && bottle.id !== bottleB?.id)
      .map(({ bottle }) => bottle.name);
    if (replacedNames.length === 0) {
      onApply(newIngredients);
      return;
    }
    requestConfirmation({
      title: 'Replace the layer’s paints?',
      message: `This removes ${replacedNames.join(', ')} from the layer.`,
      confirmLabel: 'Replace paints',
      onConfirm: () => onApply(newIngredients),
    });
  }

  return (
    <Sheet title="Test strip" onClose={onClose}>
      <ScrollContent>
        <View className="flex-row flex-wrap gap-2">
          <StripPaintButton letter="A" bottle={bottleA} onChoose={setBottleA} />
          <StripPaintButton letter="B" bottle={bottleB} onChoose={setBottleB} />
        </View>
        {bottleA && bottleB && !bottleWithoutSwatch ? (
          <StripSteps
            steps={createTestStrip(bottleA.swatchHex, bottleB.swatchHex)}
            onChoose={({ partsA, partsB }) =>
              applyAfterConfirmation([
                { bottle: bottleA, parts: partsA },
                { bottle: bottleB, parts: partsB },
              ])
            }
          />
        ) : (
          <Notice
            tone="neutral"
            message={
              bottleWithoutSwatch
                ? `No estimate: ${bottleWithoutSwatch.name} has no swatch. Choose another paint.`
                : 'Choose two paints to see the steps between them.'
            }
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
