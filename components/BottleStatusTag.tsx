import type { BottleStatus } from '../domain/bottle';
import { formatEnumLabel } from '../domain/text';
import type { Tone } from '../theme/tones';
import Tag from './Tag';

const STATUS_TONES: Record<BottleStatus, Tone> = {
  owned: 'good',
  low: 'caution',
  empty: 'danger',
  wishlist: 'info',
};

interface Props {
  status: BottleStatus;
}

export default function BottleStatusTag({ status }: Props) {
  return <Tag label={formatEnumLabel(status)} tone={STATUS_TONES[status]} />;
}
