import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { findExactTarget } from '../../../domain/scaling';

const WARNING = 'Rounding shifts the ratio.';

interface Props {
  targetDrops: number;
  lossPercent: number;
  parts: number[];
  onUseTarget: (target: number) => void;
}

export default function RoundingNotice({ targetDrops, lossPercent, parts, onUseTarget }: Props) {
  const exact = findExactTarget(targetDrops, lossPercent, parts);
  if (!exact) {
    return <Notice message={WARNING} />;
  }
  return (
    <Notice
      message={`${WARNING} A target of ${exact.target} keeps it exact: ${exact.drops.join(' + ')}.`}
    >
      <Button
        variant="text"
        label={`Use ${exact.target}`}
        onPress={() => onUseTarget(exact.target)}
      />
    </Notice>
  );
}
