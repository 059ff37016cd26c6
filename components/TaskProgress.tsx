import { View } from 'react-native';
import ProgressBar from './ProgressBar';
import Typography from './Typography';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export default function TaskProgress({ label, progress }: Props) {
  return (
    <View className="min-h-12 justify-center gap-2">
      <View aria-hidden className="flex-row items-center gap-3">
        <Typography variant="label" className="flex-1">
          {label}…
        </Typography>
        <Typography variant="detail">{Math.round(100 * progress)}%</Typography>
      </View>
      <ProgressBar label={label} value={progress} max={1} />
    </View>
  );
}
