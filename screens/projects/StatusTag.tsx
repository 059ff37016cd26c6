import type { IconSource } from '../../components/Icon';
import Tag from '../../components/Tag';
import type { MiniatureStatus } from '../../domain/miniature';
import type { ProjectStatus } from '../../domain/project';
import { formatEnumLabel } from '../../domain/text';
import type { Tone } from '../../theme/tones';

export type Status = ProjectStatus | MiniatureStatus;

const STATUS_TONES: Record<Status, Tone> = {
  planning: 'neutral',
  in_progress: 'info',
  paused: 'caution',
  unprimed: 'neutral',
  primed: 'neutral',
  painting: 'info',
  basing: 'info',
  varnished: 'info',
  done: 'good',
};

interface Props {
  status: Status;
  icon?: IconSource;
}

export default function StatusTag({ status, icon }: Props) {
  return <Tag label={formatEnumLabel(status)} tone={STATUS_TONES[status]} icon={icon} />;
}
