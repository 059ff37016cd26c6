import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EstimateCaveat from '../../../components/EstimateCaveat';
import Icon from '../../../components/Icon';
import SwatchBand from '../../../components/SwatchBand';
import Tag from '../../../components/Tag';
import Typography from '../../../components/Typography';
import { isInStock } from '../../../domain/bottle';
import { type LayerRecipe, listMixBottles } from '../../../domain/recipe';
import type { Scheme } from '../../../domain/scheme';
import { formatCount } from '../../../domain/text';
import type { StackNavigation } from '../../../navigation/types';
import AssignSchemeSheet from './AssignSchemeSheet';
import NewSchemeSheet from './NewSchemeSheet';

interface Props {
  miniatureId: string;
  isMiniatureDone: boolean;
  scheme: Scheme | null;
  layers: LayerRecipe[];
}

export default memo(function AssignedScheme({
  miniatureId,
  isMiniatureDone,
  scheme,
  layers,
}: Props) {
  const navigation = useNavigation<StackNavigation>();
  const [openSheet, setOpenSheet] = useState<'assign' | 'create' | null>(null);
  const openChooser = () => setOpenSheet('assign');
  const closeSheet = () => setOpenSheet(null);
  const outOfStockCount = listMixBottles(layers).filter(bottle => !isInStock(bottle)).length;
  return (
    <>
      {scheme ? (
        <Card className="px-4 pb-3.5 pt-1">
          <View className="flex-row items-center gap-2">
            <Pressable
              role="button"
              aria-label={`Open scheme ${scheme.name}`}
              onPress={() => navigation.navigate('SchemeEditor', { schemeId: scheme.id })}
              className="min-h-touch flex-1 flex-row items-center gap-1 py-2 active:opacity-60"
            >
              <Typography variant="label" className="shrink">
                {scheme.name}
              </Typography>
              <Icon source={ChevronRight} color="muted" size={16} />
            </Pressable>
            <Button
              label="Change"
              accessibleName="Change scheme"
              variant="text"
              onPress={openChooser}
              className="-mr-2"
            />
          </View>
          <View className="gap-2">
            <SwatchBand size="thin" hexes={layers.map(layer => layer.predictedHex)} />
            <EstimateCaveat />
            {outOfStockCount > 0 && (
              <View className="flex-row">
                <Tag
                  label={`${formatCount(outOfStockCount, 'bottle')} out of stock`}
                  tone="danger"
                  icon={TriangleAlert}
                />
              </View>
            )}
          </View>
        </Card>
      ) : (
        <Button label="Pick a scheme" icon={SwatchBook} variant="dashed" onPress={openChooser} />
      )}
      {openSheet === 'assign' && (
        <AssignSchemeSheet
          miniatureId={miniatureId}
          isMiniatureDone={isMiniatureDone}
          scheme={scheme}
          onCreateScheme={() => setOpenSheet('create')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'create' && <NewSchemeSheet miniatureId={miniatureId} onClose={closeSheet} />}
    </>
  );
});
