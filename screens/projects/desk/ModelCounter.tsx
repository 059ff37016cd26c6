import Button from '../../../components/Button';
import Stepper from '../../../components/Stepper';
import Typography from '../../../components/Typography';
import type { BrushStep } from '../../../domain/brushStep';

interface Props {
  step: BrushStep;
  modelCount: number;
  onChange: (modelsDone: number) => void;
}

/** Renders only an untick button when `modelCount` is 1. */
export default function ModelCounter({ step: { done, modelsDone }, modelCount, onChange }: Props) {
  if (modelCount === 1) {
    return done ? (
      <Button label="Untick this step" variant="text" onPress={() => onChange(0)} />
    ) : null;
  }
  return (
    <Stepper label="models done" value={modelsDone} min={0} max={modelCount} onChange={onChange}>
      <Typography variant="largeLabel" aria-live="polite" className="flex-1 py-3 text-center">
        {`${modelsDone} of ${modelCount} models`}
      </Typography>
    </Stepper>
  );
}
