import type { ReactNode } from 'react';
import QueryContent from '../../../components/QueryContent';
import ScrollContent from '../../../components/ScrollContent';
import TaskProgress from '../../../components/TaskProgress';
import type { InventoryDocument } from '../../../documents/inventoryImport';
import { useInventoryReviewQuery } from '../../../hooks/useCsvImports';
import ReviewPanel from './ReviewPanel';

interface Props {
  inventory: InventoryDocument;
  /** Shown above the progress, and then above the rows. */
  children: ReactNode;
  onImported: (addedCount: number) => void;
}

export default function ReviewLoader({ inventory, children, onImported }: Props) {
  const { query, progress } = useInventoryReviewQuery(inventory);
  if (query.isPending) {
    return (
      <ScrollContent>
        {children}
        <TaskProgress label="Checking your paints" progress={progress} />
      </ScrollContent>
    );
  }
  return (
    <QueryContent query={query}>
      {review => <ReviewPanel review={review} header={children} onImported={onImported} />}
    </QueryContent>
  );
}
