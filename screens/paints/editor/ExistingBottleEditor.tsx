import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import TopBar from '../../../components/TopBar';
import { useFeedback } from '../../../contexts/FeedbackContext';
import type { Bottle, BottleFields } from '../../../domain/bottle';
import { useDeleteBottle, useSaveBottle } from '../../../hooks/useBottles';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { StackNavigation } from '../../../navigation/types';
import BottleFormFields from './BottleFormFields';
import DeleteBottleSheet from './DeleteBottleSheet';
import FindMixButton from './FindMixButton';
import SwatchBanner from './SwatchBanner';
import { useBottleForm } from './useBottleForm';

interface Props {
  bottle: Bottle;
}

export default function ExistingBottleEditor({ bottle }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const { showToast } = useFeedback();
  const form = useBottleForm(bottle.id, bottle);
  const leaveScreen = useScreenDiscardGuard(form.formState.isDirty);
  const saveBottle = useSaveBottle();
  const deleteBottle = useDeleteBottle();
  const [isDeleting, setIsDeleting] = useState(false);

  function saveAndLeave(overrides: Partial<BottleFields> = {}) {
    void form.handleSubmit(fields =>
      saveBottle.run(
        { bottleId: bottle.id, fields: { ...fields, ...overrides } },
        { onSuccess: leaveScreen },
      ),
    )();
  }

  function deleteAndLeave(replacement: Bottle | undefined) {
    deleteBottle.run(
      { bottleId: bottle.id, replacement },
      {
        onSuccess: () => {
          showToast({ message: `Deleted “${bottle.name}”.` });
          leaveScreen();
        },
      },
    );
  }

  return (
    <Screen>
      <TopBar title={bottle.name} onBack={() => navigation.goBack()}>
        <IconButton icon={Trash} label="Delete bottle" onPress={() => setIsDeleting(true)} />
        <Button label="Save" variant="text" onPress={saveAndLeave} />
      </TopBar>
      <ScrollContent>
        <SwatchBanner form={form} />
        <BottleFormFields
          form={form}
          isNew={false}
          swatchAction={<FindMixButton bottleId={bottle.id} form={form} />}
        />
      </ScrollContent>
      {isDeleting && (
        <DeleteBottleSheet
          bottle={bottle}
          onMarkEmpty={() => saveAndLeave({ status: 'empty', quantity: 0 })}
          onDelete={deleteAndLeave}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
