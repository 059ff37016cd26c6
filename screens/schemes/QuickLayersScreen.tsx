import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import TopBar from '../../components/TopBar';
import type { Bottle } from '../../domain/bottle';
import { createSinglePaintRecipe } from '../../domain/layerDefaults';
import type { RecipeDraft } from '../../domain/recipe';
import { formatCount } from '../../domain/text';
import { getInputError, shortTextSchema } from '../../domain/validation';
import { useScreenDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppendLayers, useLayerSuggestionsQuery } from '../../hooks/useLayers';
import { useSchemeQuery } from '../../hooks/useSchemes';
import type { ScreenProps } from '../../navigation/types';
import PaintChooser from '../paints/chooser/PaintChooser';
import PendingLayers from './editor/PendingLayers';

export default function QuickLayersScreen({ navigation, route }: ScreenProps<'QuickLayers'>) {
  const { schemeId } = route.params;
  const storedLayers = useSchemeQuery(schemeId).data?.layers ?? [];
  const suggestions = useLayerSuggestionsQuery().data;
  const appendLayers = useAppendLayers();
  const [area, setArea] = useState(storedLayers.at(-1)?.area ?? '');
  const [recipes, setRecipes] = useState<RecipeDraft<Bottle>[]>([]);
  const leaveScreen = useScreenDiscardGuard(recipes.length > 0);
  const areaError = getInputError(shortTextSchema, area);

  function addRecipe(bottle: Bottle) {
    if (!areaError) {
      setRecipes(current => [
        ...current,
        createSinglePaintRecipe(bottle, area.trim(), [...storedLayers, ...current]),
      ]);
    }
  }

  function saveRecipes() {
    const onSuccess = () => {
      setRecipes([]);
      leaveScreen();
    };
    appendLayers.run({ schemeId, recipes }, { onSuccess });
  }

  const toolbar = (
    <View className="gap-2 px-gutter pt-2">
      <TextField
        label="Area for the next paints"
        placeholder="e.g. armor"
        selectTextOnFocus
        value={area}
        onChangeText={setArea}
        suggestions={suggestions?.areas}
        error={areaError}
      />
      <PendingLayers
        recipes={recipes}
        onRemove={removedIndex => setRecipes(recipes.filter((_, index) => index !== removedIndex))}
      />
    </View>
  );

  return (
    <Screen>
      <TopBar title="Several layers" onBack={navigation.goBack}>
        <Button
          variant="text"
          label={recipes.length > 0 ? `Add ${formatCount(recipes.length, 'layer')}` : 'Add'}
          isDisabled={recipes.length === 0}
          onPress={saveRecipes}
        />
      </TopBar>
      <PaintChooser toolbar={toolbar} onChoose={addRecipe} />
    </Screen>
  );
}
