import Tag from '../../components/Tag';
import { describeDistance, isWithinReach } from '../../domain/colorDistance';

interface Props {
  distance: number;
}

export default function DistanceTag({ distance }: Props) {
  return (
    <Tag label={describeDistance(distance)} tone={isWithinReach(distance) ? 'good' : 'caution'} />
  );
}
