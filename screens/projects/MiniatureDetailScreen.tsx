import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { useMiniatureQuery } from '../../hooks/useMiniatures';
import type { ScreenProps } from '../../navigation/types';
import MiniatureActions from './miniature/MiniatureActions';
import MiniatureFooter from './miniature/MiniatureFooter';
import MiniatureHeader from './miniature/MiniatureHeader';
import StepList from './miniature/StepList';

export default function MiniatureDetailScreen({
  navigation,
  route,
}: ScreenProps<'MiniatureDetail'>) {
  const miniatureQuery = useMiniatureQuery(route.params.miniatureId);
  const goBack = () => navigation.goBack();
  return (
    <Screen>
      <TopBar onBack={goBack}>
        {miniatureQuery.data && (
          <MiniatureActions detail={miniatureQuery.data} onDeleted={goBack} />
        )}
      </TopBar>
      <QueryContent query={miniatureQuery}>
        {detail => (
          <>
            <StepList detail={detail} header={<MiniatureHeader detail={detail} />} />
            {detail.steps.length > 0 && <MiniatureFooter detail={detail} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
