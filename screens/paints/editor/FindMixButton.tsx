import Blend from 'lucide-react-native/icons/blend';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Button from '../../../components/Button';
import { getCoverage } from '../../../domain/bottle';
import { parseHex } from '../../../domain/hex';
import FindMixSheet from '../../mixes/FindMixSheet';
import type { BottleForm } from './useBottleForm';

interface Props {
  bottleId: string;
  form: BottleForm;
}

/** Looks for a mix of the other bottles that comes near the swatch in the form. */
export default function FindMixButton({ bottleId, form: { control } }: Props) {
  const [swatchText, paintType, finish] = useWatch({
    control,
    name: ['swatchHex', 'paintType', 'finish'],
  });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Find a mix" icon={Blend} variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FindMixSheet
          initialTargetHex={parseHex(swatchText ?? '')}
          coverage={getCoverage({ paintType, finish })}
          excludedBottleId={bottleId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
