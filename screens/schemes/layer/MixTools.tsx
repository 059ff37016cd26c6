import Blend from 'lucide-react-native/icons/blend';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import type { Bottle } from '../../../domain/bottle';
import type { LayerScaling } from '../../../domain/layer';
import { replaceIngredients } from '../../../domain/mixEdits';
import { type MixIngredient, getMixCoverage, predictRecipeHex } from '../../../domain/recipe';
import { getMeasuredParts } from '../../../domain/recipeLines';
import FindMixSheet from '../../mixes/FindMixSheet';
import SavedScalingNotice from '../scaling/SavedScalingNotice';
import ScaleMixSheet from '../scaling/ScaleMixSheet';
import TestStripSheet from '../testStrip/TestStripSheet';
import type { MixEditor } from './useMixEditor';

interface Props {
  mixEditor: MixEditor;
  scaling: LayerScaling;
  onSaveScaling: (scaling: LayerScaling) => void;
}

export default function MixTools({
  mixEditor: { mix, isValid, actions },
  scaling,
  onSaveScaling,
}: Props) {
  const [openSheet, setOpenSheet] = useState<'scale' | 'testStrip' | 'findMix' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function applyIngredients(ingredients: MixIngredient<Bottle>[]) {
    actions.editMix(current => replaceIngredients(current, ingredients));
    closeSheet();
  }

  function saveScaling(newScaling: LayerScaling) {
    onSaveScaling(newScaling);
    closeSheet();
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={Scale}
          label="Scale mix"
          isDisabled={!isValid || getMeasuredParts(mix).length === 0}
          onPress={() => setOpenSheet('scale')}
          className="grow"
        />
        <Button
          variant="secondary"
          icon={Blend}
          label="Test strip"
          isDisabled={!isValid}
          onPress={() => setOpenSheet('testStrip')}
          className="grow"
        />
        <Button
          variant="secondary"
          icon={FlaskConical}
          label="Find a mix"
          isDisabled={!isValid}
          onPress={() => setOpenSheet('findMix')}
          className="grow"
        />
      </View>
      {isValid && (
        <SavedScalingNotice
          mix={mix}
          scaling={scaling}
          onClear={() => onSaveScaling({ targetDrops: null, lossPercent: null })}
        />
      )}
      {openSheet === 'scale' && (
        <ScaleMixSheet mix={mix} scaling={scaling} onSave={saveScaling} onClose={closeSheet} />
      )}
      {openSheet === 'testStrip' && (
        <TestStripSheet
          ingredients={mix.ingredients}
          onApply={applyIngredients}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'findMix' && (
        <FindMixSheet
          initialTargetHex={predictRecipeHex(mix)}
          coverage={getMixCoverage(mix)}
          onChooseMix={applyIngredients}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
