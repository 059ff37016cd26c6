import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import CheckMark from '../../../components/CheckMark';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import { type StepDetail, getStepTitle, isTypedStep } from '../../../domain/brushStep';
import { formatStepProgress } from '../../../domain/paintedRecord';
import { formatRecipeSummary } from '../../../domain/recipeLines';
import { joinDetails } from '../../../domain/text';

interface Props {
  step: StepDetail;
  modelCount: number;
  onChangeModelsDone: (step: StepDetail, modelsDone: number) => void;
  onOpenMenu: (step: StepDetail) => void;
}

export default memo(function StepRow({ step, modelCount, onChangeModelsDone, onOpenMenu }: Props) {
  return (
    <ListRow
      leading={<CheckMark isChecked={step.done} />}
      title={getStepTitle(step)}
      subtitle={joinDetails(
        step.recipe && formatRecipeSummary(step.recipe),
        formatStepProgress(step, modelCount),
      )}
      isChecked={step.done}
      onPress={() => onChangeModelsDone(step, step.done ? 0 : modelCount)}
      accessory={
        isTypedStep(step) && (
          <IconButton
            icon={Ellipsis}
            label={`Actions for ${step.text}`}
            onPress={() => onOpenMenu(step)}
          />
        )
      }
    />
  );
});
