import Footer from '../../../components/Footer';
import { getDeskPosition, getDeskStepIdAfterDone } from '../../../domain/deskMode';
import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import { useSetDeskStep, useSetModelsDone } from '../../../hooks/useStepProgress';
import DeskControls from './DeskControls';
import DeskHeader from './DeskHeader';
import DeskStep from './DeskStep';
import DeskSummary from './DeskSummary';
import ModelCounter from './ModelCounter';

interface Props {
  detail: MiniatureDetail;
  onClose: () => void;
}

export default function DeskContent({ detail, onClose }: Props) {
  const { miniature, steps } = detail;
  const setModelsDone = useSetModelsDone(miniature);
  const setDeskStep = useSetDeskStep();
  const position = getDeskPosition(steps, miniature.deskStepId);
  const { step } = position;
  const showStep = (deskStepId: string | null) =>
    setDeskStep({ miniatureId: miniature.id, deskStepId });

  function completeStep() {
    if (step) {
      setModelsDone(step, miniature.modelCount, getDeskStepIdAfterDone(steps, step.id));
    } else {
      onClose();
    }
  }

  return (
    <>
      <DeskHeader detail={detail} position={position} onClose={onClose} />
      {step ? <DeskStep step={step} /> : <DeskSummary detail={detail} />}
      <Footer>
        {step && (
          <ModelCounter
            step={step}
            modelCount={miniature.modelCount}
            onChange={modelsDone => setModelsDone(step, modelsDone, step.id)}
          />
        )}
        <DeskControls position={position} onShowStep={showStep} onDone={completeStep} />
      </Footer>
    </>
  );
}
