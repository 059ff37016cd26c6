import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import ListRow from '../../../components/ListRow';
import PaintRow from '../../../components/PaintRow';
import Typography from '../../../components/Typography';
import type { Bottle } from '../../../domain/bottle';
import type { BottleUsage } from '../../../domain/inventory';
import { formatCount, joinDetails } from '../../../domain/text';
import PaintChooserSheet from '../chooser/PaintChooserSheet';
import SheetList from '../SheetList';

function describeDeletion(layerCount: number, isReplaced: boolean): string {
  if (layerCount === 0) {
    return 'No layer uses this bottle. Deleting it can’t be undone.';
  }
  const layers = formatCount(layerCount, 'layer');
  return isReplaced
    ? `The replacement takes its place and its parts in ${layers}.`
    : `Deleting it removes it from ${layers}. Steps you have already painted keep their record.`;
}

interface Props {
  bottle: Bottle;
  usages: BottleUsage[];
  onMarkEmpty: () => void;
  onDelete: (replacement: Bottle | undefined) => void;
}

export default function DeleteWarning({ bottle, usages, onMarkEmpty, onDelete }: Props) {
  const [replacement, setReplacement] = useState<Bottle>();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Typography className="px-gutter">
        {describeDeletion(usages.length, replacement !== undefined)}
      </Typography>
      <SheetList
        items={usages}
        getKey={usage => usage.layerId}
        renderRow={({ layerTitle, schemeName, layerNumber }) => (
          <ListRow title={layerTitle} subtitle={joinDetails(schemeName, `Layer ${layerNumber}`)} />
        )}
      />
      <Footer>
        {replacement && (
          <View>
            <Typography variant="overline">Replacement</Typography>
            <PaintRow paint={replacement} hasDivider={false} />
          </View>
        )}
        <View className="flex-row flex-wrap gap-2">
          {bottle.status !== 'empty' && (
            <Button label="Mark empty" variant="secondary" className="grow" onPress={onMarkEmpty} />
          )}
          {usages.length > 0 && (
            <Button
              label="Replace with…"
              variant="secondary"
              className="grow"
              onPress={() => setIsChoosing(true)}
            />
          )}
        </View>
        <Button
          label={replacement ? 'Replace and delete' : 'Delete'}
          variant="danger"
          onPress={() => onDelete(replacement)}
        />
      </Footer>
      {isChoosing && (
        <PaintChooserSheet
          title={`Replace “${bottle.name}”`}
          excludedBottleIds={[bottle.id]}
          onChoose={setReplacement}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
