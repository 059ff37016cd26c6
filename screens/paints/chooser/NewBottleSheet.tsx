import { useState } from 'react';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import type { DismissModal } from '../../../components/ModalLayer';
import ScrollContent from '../../../components/ScrollContent';
import Sheet from '../../../components/Sheet';
import type { Bottle, BottleFields } from '../../../domain/bottle';
import { createId } from '../../../domain/ids';
import { useSaveBottle } from '../../../hooks/useBottles';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import BottleFormFields from '../editor/BottleFormFields';
import { useBottleForm } from '../editor/useBottleForm';

interface Props {
  initialFields: Partial<BottleFields>;
  /** Called once this sheet is hidden, so that iOS can then close the sheet beneath it. */
  onCreated: (bottle: Bottle) => void;
  onClose: () => void;
}

export default function NewBottleSheet({ initialFields, onCreated, onClose }: Props) {
  const [bottleId] = useState(createId);
  const form = useBottleForm(bottleId, initialFields);
  const requestClose = useSheetDiscardGuard(form.formState.isDirty, onClose);
  const saveBottle = useSaveBottle();

  function submitForm(dismissModal: DismissModal) {
    const onSuccess = (bottle: Bottle) => dismissModal(() => onCreated(bottle));
    void form.handleSubmit(fields => saveBottle.run({ bottleId, fields }, { onSuccess }))();
  }

  return (
    <Sheet title="New bottle" onClose={requestClose}>
      {dismissModal => (
        <>
          <ScrollContent>
            <BottleFormFields form={form} isNew />
          </ScrollContent>
          <Footer>
            <Button label="Save and use" onPress={() => submitForm(dismissModal)} />
          </Footer>
        </>
      )}
    </Sheet>
  );
}
