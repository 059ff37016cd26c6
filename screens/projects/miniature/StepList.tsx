import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Typography from '../../../components/Typography';
import VirtualList from '../../../components/VirtualList';
import { type StepDetail, stepTextSchema } from '../../../domain/brushStep';
import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import { useAddTypedStep } from '../../../hooks/useBrushSteps';
import { useSetModelsDone } from '../../../hooks/useStepProgress';
import TextFormSheet from '../TextFormSheet';
import MiniatureStatusSuggestion from './MiniatureStatusSuggestion';
import StepRow from './StepRow';
import TypedStepMenu from './TypedStepMenu';

interface Props {
  detail: MiniatureDetail;
  header: ReactElement;
}

export default function StepList({ detail, header }: Props) {
  const { miniature, steps } = detail;
  const { id: miniatureId, modelCount, status } = miniature;
  const setModelsDone = useSetModelsDone(miniature);
  const addTypedStep = useAddTypedStep();
  const [isAdding, setIsAdding] = useState(false);
  const [menuStep, setMenuStep] = useState<StepDetail | null>(null);
  const closeForm = () => setIsAdding(false);

  const renderStep = useCallback(
    ({ item }: { item: StepDetail }) => (
      <StepRow
        step={item}
        modelCount={modelCount}
        onChangeModelsDone={setModelsDone}
        onOpenMenu={setMenuStep}
      />
    ),
    [modelCount, setModelsDone],
  );

  return (
    <>
      <VirtualList
        data={steps}
        keyExtractor={step => step.id}
        renderItem={renderStep}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Typography color="muted" className="pt-2">
            {status === 'done'
              ? 'No steps were recorded. To add some, change the status from Done.'
              : 'Each layer of the scheme becomes a step. You can also type your own.'}
          </Typography>
        }
        ListFooterComponent={
          status === 'done' ? null : (
            // Above the list, the suggestion would move the rows between two ticks.
            <View className="gap-3 pt-3">
              <MiniatureStatusSuggestion detail={detail} />
              <Button
                label="Add a step"
                icon={Plus}
                variant="dashed"
                onPress={() => setIsAdding(true)}
              />
            </View>
          )
        }
      />
      {isAdding && (
        <TextFormSheet
          title="New step"
          label="What to do"
          schema={stepTextSchema}
          initialText=""
          onSubmit={text => addTypedStep.run({ miniatureId, text }, { onSuccess: closeForm })}
          onClose={closeForm}
        />
      )}
      <TypedStepMenu step={menuStep} steps={steps} onClose={() => setMenuStep(null)} />
    </>
  );
}
