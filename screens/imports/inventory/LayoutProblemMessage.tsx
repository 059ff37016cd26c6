import Columns from 'lucide-react-native/icons/columns-3';
import { useMemo } from 'react';
import Button from '../../../components/Button';
import ScrollContent from '../../../components/ScrollContent';
import StateMessage from '../../../components/StateMessage';
import type { CsvTable } from '../../../documents/csv/csvTable';
import { findShiftedLayout } from '../../../documents/inventory/detectLayout';
import type { InventoryLayout } from '../../../documents/inventory/inventoryLayout';

interface Props {
  table: CsvTable;
  problem: string;
  onApplyLayout: (layout: InventoryLayout) => void;
  onChooseColumns: () => void;
}

export default function LayoutProblemMessage({
  table,
  problem,
  onApplyLayout,
  onChooseColumns,
}: Props) {
  const shiftedLayout = useMemo(() => findShiftedLayout(table), [table]);
  return (
    <ScrollContent>
      <StateMessage icon={Columns} title="Check the columns" message={problem}>
        {shiftedLayout && (
          <Button label="Shift the header right" onPress={() => onApplyLayout(shiftedLayout)} />
        )}
        <Button
          label="Choose columns"
          variant={shiftedLayout ? 'secondary' : 'primary'}
          onPress={onChooseColumns}
        />
      </StateMessage>
    </ScrollContent>
  );
}
