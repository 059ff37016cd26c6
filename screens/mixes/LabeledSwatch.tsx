import { View } from 'react-native';
import Swatch from '../../components/Swatch';
import Typography from '../../components/Typography';
import type { Coverage } from '../../domain/bottle';

interface Props {
  label: string;
  hex: string;
  coverage: Coverage;
}

export default function LabeledSwatch({ label, hex, coverage }: Props) {
  return (
    <View className="flex-1 gap-1">
      <Typography variant="detail">
        {label} <Typography variant="smallLabel">{hex}</Typography>
      </Typography>
      <View className="grow justify-end">
        <Swatch size="banner" hex={hex} coverage={coverage} />
      </View>
    </View>
  );
}
