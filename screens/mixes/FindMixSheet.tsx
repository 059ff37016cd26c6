import Pipette from 'lucide-react-native/icons/pipette';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import Button from '../../components/Button';
import PaintRow from '../../components/PaintRow';
import QueryContent from '../../components/QueryContent';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';
import Sheet from '../../components/Sheet';
import StateMessage from '../../components/StateMessage';
import { type Bottle, type Coverage, type Paint, getCoverage } from '../../domain/bottle';
import { parseHex } from '../../domain/hex';
import type { MixIngredient } from '../../domain/recipe';
import { useBottlesQuery } from '../../hooks/useBottles';
import CatalogTargetSheet from './CatalogTargetSheet';
import MixList from './MixList';
import TargetColorField from './TargetColorField';

const COVERAGES: readonly Coverage[] = ['opaque', 'transparent', 'metallic'];

interface Props {
  initialTargetHex: string | null;
  /** Which paints to mix from at first. */
  coverage?: Coverage;
  excludedBottleId?: string;
  /** Without it, the recipes are only shown. */
  onChooseMix?: (ingredients: MixIngredient<Bottle>[]) => void;
  onClose: () => void;
}

export default function FindMixSheet({
  initialTargetHex,
  coverage: initialCoverage = 'opaque',
  excludedBottleId,
  onChooseMix,
  onClose,
}: Props) {
  const bottlesQuery = useBottlesQuery();
  const [targetText, setTargetText] = useState(initialTargetHex ?? '');
  const [targetPaint, setTargetPaint] = useState<Paint | null>(null);
  const [coverage, setCoverage] = useState(initialCoverage);
  const [isCatalogOpen, setIsCatalogOpen] = useState(false);
  const targetHex = useDeferredValue(parseHex(targetText));

  function changeTargetText(text: string) {
    setTargetText(text);
    setTargetPaint(null);
  }

  function chooseTargetPaint(paint: Paint) {
    setTargetText(paint.swatchHex ?? '');
    setTargetPaint(paint);
    setCoverage(getCoverage(paint));
    setIsCatalogOpen(false);
  }

  return (
    <Sheet title="Find a mix" onClose={onClose} isFullHeight>
      <ScrollContent>
        <TargetColorField
          label="Target color"
          text={targetText}
          onChangeText={changeTargetText}
          coverage={coverage}
        />
        {targetPaint ? (
          <PaintRow
            paint={targetPaint}
            leading={null}
            hasDivider={false}
            accessory={
              <Button
                label="Change"
                accessibleName="Change the catalog paint"
                variant="text"
                onPress={() => setIsCatalogOpen(true)}
              />
            }
          />
        ) : (
          <Button
            label="Aim for a catalog paint"
            icon={Search}
            variant="dashed"
            onPress={() => setIsCatalogOpen(true)}
          />
        )}
        <SegmentedControl
          label="Paints to mix from"
          options={COVERAGES}
          value={coverage}
          onChange={setCoverage}
        />
        {targetHex === null ? (
          <StateMessage
            icon={Pipette}
            title="Choose a target"
            message="Type a hex color, use the picker or choose a catalog paint to get recipes from your shelf."
          />
        ) : (
          <QueryContent query={bottlesQuery}>
            {bottles => (
              <MixList
                bottles={bottles}
                targetHex={targetHex}
                coverage={coverage}
                excludedBottleId={excludedBottleId}
                onChooseMix={onChooseMix}
              />
            )}
          </QueryContent>
        )}
      </ScrollContent>
      {isCatalogOpen && (
        <CatalogTargetSheet onChoose={chooseTargetPaint} onClose={() => setIsCatalogOpen(false)} />
      )}
    </Sheet>
  );
}
