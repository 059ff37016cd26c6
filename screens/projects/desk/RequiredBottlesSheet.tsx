import Droplets from 'lucide-react-native/icons/droplets';
import BottleStatusTag from '../../../components/BottleStatusTag';
import PaintRow from '../../../components/PaintRow';
import QueryContent from '../../../components/QueryContent';
import Sheet from '../../../components/Sheet';
import StateMessage from '../../../components/StateMessage';
import Tag from '../../../components/Tag';
import Typography from '../../../components/Typography';
import VirtualList from '../../../components/VirtualList';
import { useRequiredBottlesQuery } from '../../../hooks/useBrushSteps';

interface Props {
  miniatureId: string;
  onClose: () => void;
}

export default function RequiredBottlesSheet({ miniatureId, onClose }: Props) {
  const bottlesQuery = useRequiredBottlesQuery(miniatureId);
  return (
    <Sheet title="Bottles to pull" onClose={onClose} isFullHeight>
      <Typography color="muted" className="px-gutter pb-1">
        For the remaining steps, in the order you need them.
      </Typography>
      <QueryContent query={bottlesQuery}>
        {bottles => (
          <VirtualList
            data={bottles}
            keyExtractor={bottle => bottle.id}
            renderItem={({ item: bottle }) => (
              <PaintRow
                paint={bottle}
                trailing={
                  bottle.status ? (
                    <BottleStatusTag status={bottle.status} />
                  ) : (
                    <Tag label="Deleted" tone="danger" />
                  )
                }
              />
            )}
            ListEmptyComponent={
              <StateMessage
                icon={Droplets}
                title="Nothing to pull"
                message="The remaining steps use no bottles."
              />
            }
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
