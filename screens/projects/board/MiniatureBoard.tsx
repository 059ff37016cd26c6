import Plus from 'lucide-react-native/icons/plus';
import Swords from 'lucide-react-native/icons/swords';
import Button from '../../../components/Button';
import QueryContent from '../../../components/QueryContent';
import ScrollContent from '../../../components/ScrollContent';
import StateMessage from '../../../components/StateMessage';
import type { MiniatureKind } from '../../../domain/miniature';
import { useMiniaturesQuery } from '../../../hooks/useMiniatures';
import MiniatureGroups from './MiniatureGroups';

const KIND_DESCRIPTIONS: Record<MiniatureKind, string> = {
  miniature: 'A miniature is painted by itself: a hero, a monster or a vehicle.',
  unit: 'A unit is a batch of models that share one scheme.',
};

interface Props {
  kind: MiniatureKind;
  onCreate: () => void;
}

export default function MiniatureBoard({ kind, onCreate }: Props) {
  const miniaturesQuery = useMiniaturesQuery(kind);
  return (
    <QueryContent query={miniaturesQuery}>
      {miniatures =>
        miniatures.length > 0 ? (
          <MiniatureGroups kind={kind} miniatures={miniatures} />
        ) : (
          <ScrollContent hasTabBar>
            <StateMessage icon={Swords} title={`No ${kind}s yet`} message={KIND_DESCRIPTIONS[kind]}>
              <Button label={`Add a ${kind}`} icon={Plus} onPress={onCreate} />
            </StateMessage>
          </ScrollContent>
        )
      }
    </QueryContent>
  );
}
