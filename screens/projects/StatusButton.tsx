import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable } from 'react-native';
import ChoicePills from '../../components/ChoicePills';
import ScrollContent from '../../components/ScrollContent';
import Sheet from '../../components/Sheet';
import Typography from '../../components/Typography';
import { formatEnumLabel } from '../../domain/text';
import StatusTag, { type Status } from './StatusTag';

interface Props<Value extends Status> {
  status: Value;
  options: readonly Value[];
  hint?: string;
  onChange: (status: Value) => void;
}

export default function StatusButton<Value extends Status>({
  status,
  options,
  hint,
  onChange,
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseStatus(option: Value) {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Status: ${formatEnumLabel(status)}`}
        onPress={() => setIsOpen(true)}
        className="min-h-touch min-w-touch justify-center active:opacity-60"
      >
        <StatusTag status={status} icon={ChevronDown} />
      </Pressable>
      {isOpen && (
        <Sheet title="Change status" onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <ChoicePills label="Status" options={options} value={status} onChange={chooseStatus} />
            {hint ? <Typography variant="detail">{hint}</Typography> : null}
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
