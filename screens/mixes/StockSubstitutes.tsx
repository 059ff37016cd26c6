import { useMemo } from 'react';
import Button from '../../components/Button';
import { type Bottle, formatPaintOrigin } from '../../domain/bottle';
import { findStockSubstitutes } from '../../domain/substitutes';
import { joinDetails } from '../../domain/text';
import SubstituteList from './SubstituteList';
import SubstituteRow from './SubstituteRow';

interface Props {
  original: Bottle;
  bottles: readonly Bottle[];
  onChoose: (bottle: Bottle) => void;
}

export default function StockSubstitutes({ original, bottles, onChoose }: Props) {
  const substitutes = useMemo(() => findStockSubstitutes(original, bottles), [bottles, original]);
  return (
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
  );
}
