import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import EstimateCaveat from '../../../components/EstimateCaveat';
import SwatchBand from '../../../components/SwatchBand';
import Typography from '../../../components/Typography';
import { listMixBottles } from '../../../domain/recipe';
import { formatSchemeUsage } from '../../../domain/scheme';
import { formatCount, joinDetails } from '../../../domain/text';
import type { SchemeDetail } from '../../../services/schemes/schemes';
import { useContentPadding } from '../../../theme/layout';
import AddLayerButtons from './AddLayerButtons';
import LayerList from './LayerList';

export default function SchemeContent({ scheme, layers, miniatureCount }: SchemeDetail) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollRef}
      // Sheets rendered inside inherit this. By default, their first tap would only hide the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding(false)}
    >
      <View className="gap-3">
        <View className="gap-1">
          <Typography role="heading" variant="title">
            {scheme.name}
          </Typography>
          <Typography variant="detail">
            {joinDetails(
              formatCount(layers.length, 'layer'),
              formatCount(listMixBottles(layers).length, 'paint'),
              formatSchemeUsage(miniatureCount),
            )}
          </Typography>
          {scheme.description !== '' && <Typography>{scheme.description}</Typography>}
        </View>
        {layers.length > 0 ? (
          <>
            <SwatchBand hexes={layers.map(layer => layer.predictedHex)} />
            <EstimateCaveat />
            <LayerList layers={layers} scrollRef={scrollRef} />
          </>
        ) : (
          <Typography color="muted">
            No layers yet. Add them in the order that you paint them.
          </Typography>
        )}
        <AddLayerButtons schemeId={scheme.id} />
      </View>
    </Animated.ScrollView>
  );
}
