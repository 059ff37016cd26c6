import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import Button from '../../../components/Button';
import FindMixSheet from '../../mixes/FindMixSheet';
import { type BottleForm, useFormSwatch } from './useBottleForm';

interface Props {
  bottleId: string;
  form: BottleForm;
}

/** Looks for a mix of the other bottles that comes near the swatch in the form. */
export default function FindMixButton({ bottleId, form }: Props) {
  const { hex, coverage } = useFormSwatch(form);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Find a mix"
        icon={FlaskConical}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FindMixSheet
          initialTargetHex={hex}
          coverage={coverage}
          excludedBottleId={bottleId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
