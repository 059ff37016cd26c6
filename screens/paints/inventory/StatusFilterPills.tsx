import { memo } from 'react';
import ChoicePills from '../../../components/ChoicePills';
import { BOTTLE_STATUSES, type Bottle } from '../../../domain/bottle';
import { type StatusFilter, filterByStatus } from '../../../domain/inventory';
import { formatEnumLabel } from '../../../domain/text';

const STATUS_FILTERS = ['all', ...BOTTLE_STATUSES] as const;

interface Props {
  /** The bottles that each pill counts. */
  bottles: Bottle[];
  status: StatusFilter;
  onChange: (status: StatusFilter) => void;
}

export default memo(function StatusFilterPills({ bottles, status, onChange }: Props) {
  return (
    <ChoicePills
      label="Filter by status"
      variant="filter"
      options={STATUS_FILTERS}
      value={status}
      onChange={onChange}
      getLabel={option => `${formatEnumLabel(option)} ${filterByStatus(bottles, option).length}`}
    />
  );
});
