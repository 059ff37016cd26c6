import { useState } from 'react';
import type { Bottle, BottleFields } from '../../../domain/bottle';
import { createId } from '../../../domain/ids';
import { useSaveBottle } from '../../../hooks/useBottles';
import FormSheet from '../../FormSheet';
import BottleFormFields from '../editor/BottleFormFields';
import { useBottleForm } from '../editor/useBottleForm';

interface Props {
  initialFields: Partial<BottleFields>;
  onCreated: (bottle: Bottle) => void;
  onClose: () => void;
}

export default function NewBottleSheet({ initialFields, onCreated, onClose }: Props) {
  const [bottleId] = useState(createId);
  const form = useBottleForm(bottleId, initialFields);
  const saveBottle = useSaveBottle();
  return (
    <FormSheet
      title="New bottle"
      submitLabel="Save and use"
      form={form}
      onSubmit={fields => saveBottle.run({ bottleId, fields }, { onSuccess: onCreated })}
      onClose={onClose}
    >
      <BottleFormFields form={form} isNew />
    </FormSheet>
  );
}
