import { useMemo } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { type Bottle, formatPaintOrigin } from '../../domain/bottle';
import { isWithinTolerance } from '../../domain/colorDistance';
import { findStockSubstitutes } from '../../domain/substitutes';
import { joinDetails } from '../../domain/text';
import SubstituteList from './SubstituteList';
import SubstituteRow from './SubstituteRow';

interface Props {
  original: Bottle;
  bottles: readonly Bottle[];
  onChoose: (bottle: Bottle) => void;
  /** Omit for a product that cannot be mixed. */
  onShowMixes?: () => void;
}

export default function StockSubstitutes({ original, bottles, onChoose, onShowMixes }: Props) {
  const substitutes = useMemo(() => findStockSubstitutes(original, bottles), [bottles, original]);
  const nearestDistance = substitutes[0]?.distance ?? 0;
  return (
    <>
      {onShowMixes && !isWithinTolerance(nearestDistance) && (
        <Notice tone="caution" message="No single bottle is close.">
          <Button label="Try a mix" variant="text" onPress={onShowMixes} />
        </Notice>
      )}
      <SubstituteList
        original={original}
        substitutes={substitutes}
        sourceLabel="in stock"
        renderRow={({ paint: bottle, distance }) => (
          <SubstituteRow key={bottle.id} paint={bottle} distance={distance} status={bottle.status}>
            <Button
              label="Use"
              accessibleName={joinDetails(`Use ${bottle.name}`, formatPaintOrigin(bottle))}
              variant="secondary"
              onPress={() => onChoose(bottle)}
            />
          </SubstituteRow>
        )}
      />
    </>
  );
}
