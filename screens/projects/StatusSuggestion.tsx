import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { formatEnumLabel } from '../../domain/text';
import type { Status } from './StatusTag';

interface Props<Value extends Status> {
  /** Null when there is nothing to suggest. */
  status: Value | null;
  onAccept: (status: Value) => void;
}

export default function StatusSuggestion<Value extends Status>({ status, onAccept }: Props<Value>) {
  if (status === null) {
    return null;
  }
  const isDone = status === 'done';
  return (
    <Notice
      tone={isDone ? 'good' : 'info'}
      message={isDone ? 'Everything is painted.' : 'Work is under way.'}
    >
      <Button
        label={`Mark ${formatEnumLabel(status).toLowerCase()}`}
        variant="text"
        onPress={() => onAccept(status)}
      />
    </Notice>
  );
}
