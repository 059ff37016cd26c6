import { memo } from 'react';
import { View } from 'react-native';
import Card from '../../../components/Card';
import RecipeSwatch from '../../../components/RecipeSwatch';
import Typography from '../../../components/Typography';
import { type StepDetail, getStepTitle } from '../../../domain/brushStep';
import { formatStepProgress } from '../../../domain/paintedRecord';
import { capitalizeText, formatEnumLabel, joinDetails } from '../../../domain/text';
import RecipeNotes from '../RecipeNotes';
import RecipeDifference from './RecipeDifference';
import RecordedMix from './RecordedMix';

interface Props {
  step: StepDetail;
  modelCount: number;
  /** Without a scheme there is nothing to mark differences against. */
  hasScheme: boolean;
}

export default memo(function RecordedStepCard({ step, modelCount, hasScheme }: Props) {
  const { frozenRecipe: recipe, currentLayer, position } = step;
  const typeAndArea = recipe?.title && joinDetails(formatEnumLabel(recipe.type), recipe.area);
  return (
    <Card className="mb-3 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        {recipe && <RecipeSwatch recipe={recipe} />}
        <View className="flex-1 gap-0.5">
          <Typography role="heading" variant="label">
            {position + 1}. {getStepTitle(step)}
          </Typography>
          <Typography variant="detail">
            {capitalizeText(joinDetails(typeAndArea, formatStepProgress(step, modelCount)))}
          </Typography>
        </View>
      </View>
      {recipe && (
        <>
          <RecordedMix recipe={recipe} />
          <RecipeNotes recipe={recipe} />
          {hasScheme && <RecipeDifference recipe={recipe} currentLayer={currentLayer} />}
        </>
      )}
    </Card>
  );
});
