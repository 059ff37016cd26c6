import Check from 'lucide-react-native/icons/check';
import { memo, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import ScrollContent from '../../../components/ScrollContent';
import Tag from '../../../components/Tag';
import Typography from '../../../components/Typography';
import { type StepDetail, getStepTitle } from '../../../domain/brushStep';
import { formatEnumLabel } from '../../../domain/text';
import { formatDate } from '../../../domain/time';
import RecipeNotes from '../RecipeNotes';
import DeskMix from './DeskMix';
import TestPhoto from './TestPhoto';

/** A longer heading in the hero size would push the recipe off a small screen. */
const MAX_HERO_LENGTH = 24;

interface Props {
  step: StepDetail;
}

export default memo(function DeskStep({ step }: Props) {
  const { id, recipe, currentLayer, layerId, doneAt } = step;
  const heading = recipe?.area || getStepTitle(step);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [id]);

  return (
    <ScrollContent ref={scrollRef}>
      <View>
        <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography variant="overline" color="accent">
            {recipe ? formatEnumLabel(recipe.type) : 'Your step'}
          </Typography>
          {doneAt !== null && <Tag label={`Done ${formatDate(doneAt)}`} tone="good" icon={Check} />}
        </View>
        <Typography role="heading" variant={heading.length > MAX_HERO_LENGTH ? 'title' : 'hero'}>
          {heading}
        </Typography>
        {recipe?.area && recipe.title ? (
          <Typography variant="largeLabel">{recipe.title}</Typography>
        ) : null}
      </View>
      {recipe && <DeskMix recipe={recipe} currentLayer={currentLayer} />}
      {recipe && <RecipeNotes recipe={recipe} isLarge />}
      {layerId !== null && <TestPhoto layerId={layerId} />}
    </ScrollContent>
  );
});
