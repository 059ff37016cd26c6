import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Typography from '../../../components/Typography';
import { type StepDetail, getStepTitle } from '../../../domain/brushStep';
import type { DeskPosition } from '../../../domain/deskMode';
import { useCooldown } from '../../../hooks/useCooldown';

function getDoneButtonProps(step: StepDetail | null) {
  if (step === null) {
    return { label: 'Finish' };
  }
  return step.done ? { label: 'Next', icon: ArrowRight } : { label: 'Done', icon: Check };
}

interface Props {
  position: DeskPosition<StepDetail>;
  onShowStep: (stepId: string) => void;
  onDone: () => void;
}

export default function DeskControls({ position, onShowStep, onDone }: Props) {
  const { step, previousStep, nextStep } = position;
  const { isCoolingDown, startCooldown } = useCooldown();

  function pressDone() {
    startCooldown();
    onDone();
  }

  const renderStepButton = (label: string, target: StepDetail | null) => (
    <Button
      label={label}
      variant="secondary"
      isLarge
      isDisabled={target === null}
      onPress={() => target && onShowStep(target.id)}
      className="grow"
    />
  );

  return (
    <>
      {step && (
        <Typography color="muted" numberOfLines={1} className="text-center">
          {nextStep ? `Next: ${getStepTitle(nextStep)}` : 'No other steps left'}
        </Typography>
      )}
      <View className="flex-row flex-wrap gap-2">
        {renderStepButton('Back', previousStep)}
        <Button
          {...getDoneButtonProps(step)}
          isLarge
          isDisabled={isCoolingDown}
          onPress={pressDone}
          className="grow-[100]"
        />
        {step && renderStepButton('Skip', nextStep)}
      </View>
    </>
  );
}
