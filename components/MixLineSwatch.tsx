import Droplets from 'lucide-react-native/icons/droplets';
import { getCoverage } from '../domain/bottle';
import type { MixLine } from '../domain/recipeLines';
import Swatch from './Swatch';

interface Props {
  line: Pick<MixLine, 'bottle' | 'isAdditive'>;
}

export default function MixLineSwatch({ line: { bottle, isAdditive } }: Props) {
  return bottle && !isAdditive ? (
    <Swatch size="small" hex={bottle.swatchHex} coverage={getCoverage(bottle)} />
  ) : (
    <Swatch size="small" hex={null} emptyIcon={Droplets} emptyLabel="Additive" />
  );
}
