import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useMiniatureQuery } from '../../hooks/useMiniatures';
import type { ScreenProps } from '../../navigation/types';
import DeskContent from './desk/DeskContent';

export default function DeskModeScreen({ navigation, route }: ScreenProps<'DeskMode'>) {
  const miniatureQuery = useMiniatureQuery(route.params.miniatureId);
  const goBack = () => navigation.goBack();
  useKeepAwake();
  return (
    <Screen>
      {(miniatureQuery.isError || miniatureQuery.data === null) && <TopBar onBack={goBack} />}
      <QueryContent query={miniatureQuery}>
        {detail => <DeskContent detail={detail} onClose={goBack} />}
      </QueryContent>
    </Screen>
  );
}
