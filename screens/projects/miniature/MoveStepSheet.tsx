import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import VirtualList from '../../../components/VirtualList';
import { type StepDetail, getStepTitle } from '../../../domain/brushStep';
import { useMoveTypedStep } from '../../../hooks/useBrushSteps';

interface Props {
  step: StepDetail;
  steps: StepDetail[];
  onClose: () => void;
}

export default function MoveStepSheet({ step, steps, onClose }: Props) {
  const moveStep = useMoveTypedStep();
  const otherSteps = steps.filter(({ id }) => id !== step.id);
  return (
    <Sheet title={`Move “${step.text}”`} onClose={onClose} isFullHeight>
      <VirtualList
        data={['To the start', ...otherSteps.map(other => `After ${getStepTitle(other)}`)]}
        renderItem={({ item: title, index }) => (
          <ListRow
            title={title}
            subtitle={index === step.position ? 'Where it is now' : undefined}
            onPress={() =>
              moveStep.run({ stepId: step.id, toIndex: index }, { onSuccess: onClose })
            }
          />
        )}
      />
    </Sheet>
  );
}
