import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { View } from 'react-native';
import EstimateCaveat from '../../../components/EstimateCaveat';
import ListRow from '../../../components/ListRow';
import QueryContent from '../../../components/QueryContent';
import ScrollContent from '../../../components/ScrollContent';
import StateMessage from '../../../components/StateMessage';
import SwatchBand from '../../../components/SwatchBand';
import { groupBy } from '../../../domain/collections';
import { type LayerRecipe, listMixBottles } from '../../../domain/recipe';
import { formatBottleName } from '../../../domain/recipeLines';
import { foldText, formatCount, joinDetails } from '../../../domain/text';
import { useSchemeQuery } from '../../../hooks/useSchemes';

interface Props {
  schemeId: string;
  onChoose: (layers: LayerRecipe[]) => void;
}

export default function AreaChooser({ schemeId, onChoose }: Props) {
  return (
    <QueryContent query={useSchemeQuery(schemeId)}>
      {({ layers }) =>
        layers.length === 0 ? (
          <StateMessage
            icon={SwatchBook}
            title="Nothing to copy"
            message="This scheme has no layers yet."
          />
        ) : (
          <ScrollContent>
            <View>
              <EstimateCaveat />
              {[...groupBy(layers, layer => foldText(layer.area))].map(([areaKey, areaLayers]) => (
                <ListRow
                  key={areaKey}
                  leading={
                    <SwatchBand
                      size="thumbnail"
                      hexes={areaLayers.map(layer => layer.predictedHex)}
                    />
                  }
                  title={areaLayers[0]?.area || 'No area'}
                  subtitle={joinDetails(
                    formatCount(areaLayers.length, 'layer'),
                    listMixBottles(areaLayers).map(formatBottleName).join(', '),
                  )}
                  onPress={() => onChoose(areaLayers)}
                />
              ))}
            </View>
          </ScrollContent>
        )
      }
    </QueryContent>
  );
}
