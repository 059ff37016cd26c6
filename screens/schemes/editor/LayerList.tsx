import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import type { Bottle } from '../../../domain/bottle';
import type { LayerRecipe, MixIngredient } from '../../../domain/recipe';
import { useReplaceBottleInLayers } from '../../../hooks/useBottles';
import { useMoveLayer } from '../../../hooks/useLayers';
import RanOutSheet, { type ReplacementScope } from '../../mixes/RanOutSheet';
import LayerCard, { type StockWarning } from './LayerCard';
import LayerOptionsSheet from './LayerOptionsSheet';

/** Sortables otherwise cancels a drag that starts moving before its hold has registered. */
const DRAG_FAIL_OFFSET = 200;

interface Props {
  layers: LayerRecipe[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export default function LayerList({ layers, scrollRef }: Props) {
  const isFocused = useIsFocused();
  const moveLayer = useMoveLayer();
  const replaceBottle = useReplaceBottleInLayers();
  const [menuLayer, setMenuLayer] = useState<LayerRecipe | null>(null);
  const [warning, setWarning] = useState<StockWarning | null>(null);
  // The grid keeps a dropped order, so a failed save remounts it to show the stored one.
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  const renderLayer = useCallback(
    ({ item }: { item: LayerRecipe }) => (
      <LayerCard layer={item} onOpenMenu={setMenuLayer} onOpenWarning={setWarning} />
    ),
    [],
  );

  function saveOrder({ key: layerId, fromIndex, toIndex }: SortableGridDragEndParams<LayerRecipe>) {
    if (fromIndex !== toIndex) {
      moveLayer.run(
        { layerId, toIndex },
        { onError: () => setFailedMoveCount(count => count + 1) },
      );
    }
  }

  function saveReplacement(
    { layer, bottle }: StockWarning,
    substitutes: MixIngredient<Bottle>[],
    scope: ReplacementScope,
  ) {
    const layerFilter = scope === 'layer' ? { id: layer.id } : { schemeId: layer.schemeId };
    replaceBottle.run(
      { bottleId: bottle.id, substitutes, layerFilter },
      { onSuccess: () => setWarning(null) },
    );
  }

  return (
    <>
      <Sortable.Grid
        key={failedMoveCount}
        data={layers}
        renderItem={renderLayer}
        rowGap={10}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={DRAG_FAIL_OFFSET}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        // Auto-scroll runs a callback on every frame, even under another screen.
        autoScrollEnabled={isFocused}
        scrollableRef={scrollRef}
        onDragEnd={saveOrder}
      />
      {menuLayer && (
        <LayerOptionsSheet
          layer={menuLayer}
          layerCount={layers.length}
          onClose={() => setMenuLayer(null)}
        />
      )}
      {warning && (
        <RanOutSheet
          bottle={warning.bottle}
          onReplace={(substitutes, scope) => saveReplacement(warning, substitutes, scope)}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
