import { View } from 'react-native';
import Typography from '../../../components/Typography';
import { getDataRecords } from '../../../documents/inventory/inventoryLayout';
import { formatCount } from '../../../domain/text';
import type { InventorySource } from '../../../services/imports/inventoryImport';

interface Props {
  source: InventorySource;
}

export default function SourceSummary({ source: { title, table, layout } }: Props) {
  const rowCount = formatCount(getDataRecords(table, layout).length, 'row');
  const firstLine = table.records[0]?.line ?? 1;
  return (
    <View className="gap-0.5">
      <Typography role="heading" variant="title" numberOfLines={2}>
        {title}
      </Typography>
      <Typography variant="detail">
        {layout.hasHeader && firstLine > 1
          ? `${rowCount} below the header on line ${firstLine}`
          : rowCount}
      </Typography>
    </View>
  );
}
