import { useState } from 'react';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import type { Bottle } from '../../../domain/bottle';
import SwatchFormSheet from './SwatchFormSheet';
import type { MixRow } from './mixRows';

interface Props {
  bottle: Bottle;
  onUpdateRow: (changes: Partial<MixRow>) => void;
}

export default function MissingSwatchNotice({ bottle, onUpdateRow }: Props) {
  const [isSettingSwatch, setIsSettingSwatch] = useState(false);
  return (
    <Notice tone="caution" message={`${bottle.name} has no swatch.`}>
      <Button variant="text" label="Set a swatch" onPress={() => setIsSettingSwatch(true)} />
      <Button
        variant="text"
        label="Make it an additive"
        onPress={() => onUpdateRow({ isAdditive: true })}
      />
      {isSettingSwatch && (
        <SwatchFormSheet
          bottle={bottle}
          onSaved={savedBottle => onUpdateRow({ bottle: savedBottle })}
          onClose={() => setIsSettingSwatch(false)}
        />
      )}
    </Notice>
  );
}
