import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import MenuSheet from '../../../components/MenuSheet';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { type StepDetail, stepTextSchema } from '../../../domain/brushStep';
import { useDeleteTypedStep, useUpdateTypedStep } from '../../../hooks/useBrushSteps';
import TextFormSheet from '../TextFormSheet';
import MoveStepSheet from './MoveStepSheet';

interface Props {
  /** The step whose menu is open. The component stays mounted for the sheets that the menu opens. */
  step: StepDetail | null;
  steps: StepDetail[];
  onClose: () => void;
}

export default function TypedStepMenu({ step, steps, onClose }: Props) {
  const { requestConfirmation } = useFeedback();
  const updateStep = useUpdateTypedStep();
  const deleteStep = useDeleteTypedStep();
  const [editedStep, setEditedStep] = useState<StepDetail | null>(null);
  const [movedStep, setMovedStep] = useState<StepDetail | null>(null);
  const closeForm = () => setEditedStep(null);

  function confirmDeletion({ id, text }: StepDetail) {
    requestConfirmation({
      title: 'Delete this step?',
      message: text,
      confirmLabel: 'Delete step',
      isDestructive: true,
      onConfirm: () => deleteStep.run(id),
    });
  }

  return (
    <>
      {step && (
        <MenuSheet
          title={step.text}
          items={[
            { icon: Pencil, title: 'Edit step', onPress: () => setEditedStep(step) },
            steps.length > 1 && {
              icon: ArrowUpDown,
              title: 'Move step',
              onPress: () => setMovedStep(step),
            },
            {
              icon: Trash,
              title: 'Delete step',
              isDestructive: true,
              onPress: () => confirmDeletion(step),
            },
          ]}
          onClose={onClose}
        />
      )}
      {editedStep && (
        <TextFormSheet
          title="Edit step"
          label="What to do"
          schema={stepTextSchema}
          initialText={editedStep.text}
          onSubmit={text =>
            updateStep.run({ stepId: editedStep.id, text }, { onSuccess: closeForm })
          }
          onClose={closeForm}
        />
      )}
      {movedStep && (
        <MoveStepSheet step={movedStep} steps={steps} onClose={() => setMovedStep(null)} />
      )}
    </>
  );
}
