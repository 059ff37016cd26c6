import QueryContent from '../../../components/QueryContent';
import Sheet from '../../../components/Sheet';
import type { Bottle } from '../../../domain/bottle';
import { useBottleUsagesQuery } from '../../../hooks/useBottles';
import DeleteWarning from './DeleteWarning';

/** `onMarkEmpty` and `onDelete` are called after the sheet has closed. */
interface Props {
  bottle: Bottle;
  onMarkEmpty: () => void;
  onDelete: (replacement: Bottle | undefined) => void;
  onClose: () => void;
}

export default function DeleteBottleSheet({ bottle, onMarkEmpty, onDelete, onClose }: Props) {
  const usagesQuery = useBottleUsagesQuery(bottle.id);
  return (
    <Sheet title={`Delete “${bottle.name}”?`} onClose={onClose}>
      {dismissModal => {
        function closeAndRun(action: () => void) {
          dismissModal(() => {
            onClose();
            action();
          });
        }
        return (
          <QueryContent query={usagesQuery}>
            {usages => (
              <DeleteWarning
                bottle={bottle}
                usages={usages}
                onMarkEmpty={() => closeAndRun(onMarkEmpty)}
                onDelete={replacement => closeAndRun(() => onDelete(replacement))}
              />
            )}
          </QueryContent>
        );
      }}
    </Sheet>
  );
}
