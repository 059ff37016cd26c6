import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo } from 'react';
import { View } from 'react-native';
import ChoicePills from '../../../components/ChoicePills';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Tag from '../../../components/Tag';
import { createExcerpt } from '../../../documents/csv/cellValues';
import type { CsvRecord } from '../../../documents/csv/csvTable';
import {
  COLUMN_NAMES,
  INVENTORY_FIELDS,
  type InventoryField,
  sampleColumn,
} from '../../../documents/inventory/inventoryLayout';

const EXAMPLE_COUNT = 3;
const OPTIONS = [...INVENTORY_FIELDS, 'ignored'] as const;
const OPTION_LABELS = { ...COLUMN_NAMES, ignored: 'Not imported' };

interface Props {
  label: string;
  records: CsvRecord[];
  columnIndex: number;
  field: InventoryField | null;
  isExpanded: boolean;
  onToggle: () => void;
  onChangeField: (field: InventoryField | null) => void;
}

export default function ColumnRow({
  label,
  records,
  columnIndex,
  field,
  isExpanded,
  onToggle,
  onChangeField,
}: Props) {
  const examples = useMemo(
    () => [...new Set(sampleColumn(records, columnIndex))].slice(0, EXAMPLE_COUNT),
    [records, columnIndex],
  );
  const option = field ?? 'ignored';
  return (
    <View className="border-b border-rule">
      <ListRow
        title={createExcerpt(label)}
        subtitle={examples.map(createExcerpt).join(' · ') || 'No values'}
        trailing={
          <>
            <Tag label={OPTION_LABELS[option]} tone={field ? 'accent' : 'neutral'} />
            <Icon source={isExpanded ? ChevronUp : ChevronDown} color="muted" />
          </>
        }
        hasDivider={false}
        onPress={onToggle}
      />
      {isExpanded && (
        <View className="pb-3">
          <ChoicePills
            label="Import as"
            options={OPTIONS}
            value={option}
            getLabel={value => OPTION_LABELS[value]}
            onChange={value => onChangeField(value === 'ignored' ? null : value)}
          />
        </View>
      )}
    </View>
  );
}
