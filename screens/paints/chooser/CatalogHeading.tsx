import { View } from 'react-native';
import GroupHeading from '../../../components/GroupHeading';
import SegmentedControl from '../../../components/SegmentedControl';
import Typography from '../../../components/Typography';
import { CATALOG_CAVEAT } from '../../../domain/catalog/catalog';

const ADDED_STATUSES = ['owned', 'wishlist'] as const;
const STATUS_LABELS = { owned: 'Add as owned', wishlist: 'Add to wishlist' };

export type AddedStatus = (typeof ADDED_STATUSES)[number];

interface Props {
  title: string;
  /** The status of the bottle that a catalog pick creates. */
  status: AddedStatus;
  onChangeStatus: (status: AddedStatus) => void;
}

export default function CatalogHeading({ title, status, onChangeStatus }: Props) {
  return (
    <View className="gap-2 pb-1 pt-3">
      <View>
        <GroupHeading title={title} />
        <Typography variant="detail">{CATALOG_CAVEAT}</Typography>
      </View>
      <SegmentedControl
        label="Status of a catalog paint"
        options={ADDED_STATUSES}
        value={status}
        onChange={onChangeStatus}
        getLabel={option => STATUS_LABELS[option]}
      />
    </View>
  );
}
