import { View } from 'react-native';
import Card from '../../../components/Card';
import EstimateCaveat from '../../../components/EstimateCaveat';
import RecipeSwatch from '../../../components/RecipeSwatch';
import Typography from '../../../components/Typography';
import { describeSwatch } from '../../../domain/colorName';
import { getMixCoverage, predictRecipeHex } from '../../../domain/recipe';
import MissingSwatchNotice from './MissingSwatchNotice';
import type { MixEditor } from './useMixEditor';

interface Props {
  mixEditor: MixEditor;
}

export default function EstimateCard({ mixEditor: { mix, rows, actions } }: Props) {
  const predictedHex = predictRecipeHex(mix);
  return (
    <Card className="gap-2 p-3.5">
      <RecipeSwatch size="large" recipe={{ ...mix, predictedHex }} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography variant="heading" testID="estimate">
          {predictedHex ?? 'No estimate'}
        </Typography>
        {predictedHex !== null && (
          <Typography variant="detail">
            {describeSwatch(predictedHex, getMixCoverage(mix))}
          </Typography>
        )}
        {mix.ingredients.length === 0 && (
          <Typography variant="detail">Add a paint to see one</Typography>
        )}
      </View>
      <EstimateCaveat />
      {rows.map(
        ({ key, bottle, isAdditive }) =>
          !isAdditive &&
          bottle?.swatchHex === null && (
            <MissingSwatchNotice
              key={key}
              bottle={bottle}
              onUpdateRow={changes => actions.updateRow(key, changes)}
            />
          ),
      )}
    </Card>
  );
}
