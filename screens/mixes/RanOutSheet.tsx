import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import BottleStatusTag from '../../components/BottleStatusTag';
import Button from '../../components/Button';
import ChoicePills from '../../components/ChoicePills';
import Notice from '../../components/Notice';
import PaintRow from '../../components/PaintRow';
import QueryContent from '../../components/QueryContent';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';
import Sheet from '../../components/Sheet';
import Typography from '../../components/Typography';
import { type Bottle, getCoverage } from '../../domain/bottle';
import { parseHex } from '../../domain/hex';
import { getPaintKind, isColorless } from '../../domain/paintKind';
import type { MixIngredient } from '../../domain/recipe';
import { useBottlesQuery } from '../../hooks/useBottles';
import PaintChooserSheet from '../paints/chooser/PaintChooserSheet';
import CatalogSubstitutes from './CatalogSubstitutes';
import MixList from './MixList';
import StockSubstitutes from './StockSubstitutes';
import TargetColorField from './TargetColorField';

const SOURCES = ['stock', 'mix', 'catalog'] as const;
const SOURCE_LABELS = { stock: 'In stock', mix: 'Mix', catalog: 'Other brands' };
const SCOPES = ['layer', 'scheme'] as const;
const SCOPE_LABELS = { layer: 'This layer', scheme: 'Whole scheme' };

type Source = (typeof SOURCES)[number];
export type ReplacementScope = (typeof SCOPES)[number];

interface Props {
  bottle: Bottle;
  onReplace: (substitutes: MixIngredient<Bottle>[], scope: ReplacementScope) => void;
  onClose: () => void;
}

export default function RanOutSheet({ bottle, onReplace, onClose }: Props) {
  const bottlesQuery = useBottlesQuery();
  const [source, setSource] = useState<Source>('stock');
  const [scope, setScope] = useState<ReplacementScope>('layer');
  const [colorText, setColorText] = useState('');
  const [isChooserOpen, setIsChooserOpen] = useState(false);

  const swatchHex = useDeferredValue(bottle.swatchHex ?? parseHex(colorText));
  const original = useMemo(() => ({ ...bottle, swatchHex }), [bottle, swatchHex]);
  const excludedBottleIds = useMemo(() => [bottle.id], [bottle.id]);
  const coverage = getCoverage(bottle);
  const canMix = getPaintKind(bottle) === 'color';

  function replaceWithBottle(substitute: Bottle) {
    onReplace([{ bottle: substitute, parts: 1 }], scope);
  }

  function renderSource(bottles: Bottle[]) {
    switch (source) {
      case 'stock':
        return (
          <StockSubstitutes
            original={original}
            bottles={bottles}
            onChoose={replaceWithBottle}
            onShowMixes={canMix ? () => setSource('mix') : undefined}
          />
        );
      case 'mix':
        return swatchHex === null ? (
          <Notice message="Set an approximate color above to get recipes." />
        ) : (
          <MixList
            bottles={bottles}
            targetHex={swatchHex}
            coverage={coverage}
            excludedBottleId={bottle.id}
            onChooseMix={ingredients => onReplace(ingredients, scope)}
          />
        );
      case 'catalog':
        return <CatalogSubstitutes original={original} />;
    }
  }

  return (
    <Sheet
      title="Ran out?"
      onClose={onClose}
      isFullHeight
      footer={
        <>
          <Typography variant="overline" aria-hidden>
            Replace in
          </Typography>
          <SegmentedControl
            label="Replace in"
            options={SCOPES}
            value={scope}
            onChange={setScope}
            getLabel={option => SCOPE_LABELS[option]}
          />
          <Typography variant="detail">Steps already painted keep the original.</Typography>
        </>
      }
    >
      <ScrollContent>
        <PaintRow paint={bottle} trailing={<BottleStatusTag status={bottle.status} />} />
        {bottle.swatchHex === null && !isColorless(bottle) && (
          <>
            <Notice message="This bottle has no swatch. Give its approximate color to compare by color." />
            <TargetColorField
              label="Approximate color"
              text={colorText}
              onChangeText={setColorText}
              coverage={coverage}
            />
          </>
        )}
        <ChoicePills
          label="Where to look"
          variant="filter"
          options={SOURCES.filter(option => option !== 'mix' || canMix)}
          value={source}
          onChange={setSource}
          getLabel={option => SOURCE_LABELS[option]}
        />
        <QueryContent query={bottlesQuery}>{renderSource}</QueryContent>
        <Button
          label="Pick any bottle"
          icon={Search}
          variant="dashed"
          onPress={() => setIsChooserOpen(true)}
        />
      </ScrollContent>
      {isChooserOpen && (
        <PaintChooserSheet
          title={`Replace ${bottle.name}`}
          purpose={isColorless(bottle) ? 'additive' : 'paint'}
          excludedBottleIds={excludedBottleIds}
          onChoose={replaceWithBottle}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </Sheet>
  );
}
