import { View } from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Typography from '../../components/Typography';

interface Props {
  label: string;
  percent: number;
}

export default function TaskProgress({ label, percent }: Props) {
  return (
    <View className="min-h-12 justify-center gap-2">
      <View aria-hidden className="flex-row items-center gap-3">
        <Typography variant="label" className="flex-1">
          {label}…
        </Typography>
        <Typography variant="detail">{percent}%</Typography>
      </View>
      <ProgressBar label={label} value={percent} max={100} />
    </View>
  );
}
