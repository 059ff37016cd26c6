import { useCallback, useDeferredValue } from 'react';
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
  // A tick renders its own row first. The rest of the screen follows.
  const deferredDetail = useDeferredValue(miniatureQuery.data) ?? miniatureQuery.data;
  const goBack = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <Screen>
      <TopBar onBack={goBack}>
        {deferredDetail && <MiniatureActions detail={deferredDetail} onDeleted={goBack} />}
      </TopBar>
      <QueryContent query={miniatureQuery}>
        {detail => (
          <>
            <StepList
              detail={detail}
              header={<MiniatureHeader detail={deferredDetail ?? detail} />}
            />
            {detail.steps.length > 0 && <MiniatureFooter detail={deferredDetail ?? detail} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
