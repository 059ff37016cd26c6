import { useMemo, useState } from 'react';
import Button from '../../../components/Button';
import CheckMark from '../../../components/CheckMark';
import InlineError from '../../../components/InlineError';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import VirtualList from '../../../components/VirtualList';
import {
  type InventoryLayout,
  assignColumn,
  getDataRecords,
} from '../../../documents/inventory/inventoryLayout';
import type { InventoryDocument } from '../../../documents/inventoryImport';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { getColumnLabel } from './columnLabels';
import ColumnRow from './ColumnRow';

interface Props {
  inventory: InventoryDocument;
  onApply: (layout: InventoryLayout) => void;
  onClose: () => void;
}

export default function ColumnMappingSheet({ inventory, onApply, onClose }: Props) {
  const { table } = inventory;
  const [layout, setLayout] = useState(inventory.layout);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const requestClose = useSheetDiscardGuard(layout !== inventory.layout, onClose);
  const { hasHeader, fields } = layout;
  const records = useMemo(() => getDataRecords(table, { hasHeader }), [table, hasHeader]);
  const hasNameColumn = fields.includes('name');

  return (
    <Sheet
      title="Columns"
      onClose={requestClose}
      isFullHeight
      footer={
        <>
          {!hasNameColumn && (
            <InlineError message="Choose the column that holds the paint names." />
          )}
          <Button label="Apply" isDisabled={!hasNameColumn} onPress={() => onApply(layout)} />
        </>
      }
    >
      <VirtualList
        data={fields.map((field, index) => ({ field, isExpanded: index === expandedIndex }))}
        ListHeaderComponent={
          <ListRow
            title="The first row is a header"
            trailing={<CheckMark isChecked={hasHeader} />}
            isChecked={hasHeader}
            onPress={() => setLayout({ fields, hasHeader: !hasHeader })}
          />
        }
        renderItem={({ item, index }) => (
          <ColumnRow
            {...item}
            label={getColumnLabel({ table, layout }, index)}
            records={records}
            columnIndex={index}
            onToggle={() => setExpandedIndex(item.isExpanded ? null : index)}
            onChangeField={field => {
              setLayout(assignColumn(layout, index, field));
              setExpandedIndex(null);
            }}
          />
        )}
      />
    </Sheet>
  );
}
