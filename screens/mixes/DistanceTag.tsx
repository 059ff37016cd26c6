import Tag from '../../components/Tag';
import { describeDistance, isWithinTolerance } from '../../domain/colorDistance';

interface Props {
  distance: number;
}

export default function DistanceTag({ distance }: Props) {
  return (
    <Tag
      label={describeDistance(distance)}
      tone={isWithinTolerance(distance) ? 'good' : 'caution'}
    />
  );
}
