import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import TopBar from '../../../components/TopBar';
import { useFeedback } from '../../../contexts/FeedbackContext';
import type { Bottle } from '../../../domain/bottle';
import { createId } from '../../../domain/ids';
import { capitalizeText } from '../../../domain/text';
import { useSaveBottle } from '../../../hooks/useBottles';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { StackNavigation } from '../../../navigation/types';
import BottleFormFields from './BottleFormFields';
import { createFormValues, useBottleForm } from './useBottleForm';

interface Props {
  initialName: string;
}

export default function NewBottleEditor({ initialName }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const { showToast } = useFeedback();
  const [bottleId, setBottleId] = useState(createId);
  const form = useBottleForm(bottleId, { name: capitalizeText(initialName) });
  const leaveScreen = useScreenDiscardGuard(form.formState.isDirty);
  const saveBottle = useSaveBottle();

  function submitForm(onSaved: (bottle: Bottle) => void) {
    function reportSaved(bottle: Bottle) {
      showToast({ message: `Added “${bottle.name}”.` });
      onSaved(bottle);
    }
    void form.handleSubmit(fields =>
      saveBottle.run({ bottleId, fields }, { onSuccess: reportSaved }),
    )();
  }

  /** Bottles are usually entered a range at a time, so the next one keeps what a range shares. */
  function startNextBottle({ brand, range, paintType, finish }: Bottle) {
    form.reset(createFormValues({ brand, range, paintType, finish }));
    setBottleId(createId());
  }

  return (
    <Screen
      footer={
        <Button
          label="Save and add another"
          icon={Plus}
          variant="secondary"
          onPress={() => submitForm(startNextBottle)}
        />
      }
    >
      <TopBar title="New bottle" onBack={() => navigation.goBack()}>
        <Button label="Save" variant="text" onPress={() => submitForm(leaveScreen)} />
      </TopBar>
      <ScrollContent key={bottleId}>
        <BottleFormFields form={form} isNew />
      </ScrollContent>
    </Screen>
  );
}
