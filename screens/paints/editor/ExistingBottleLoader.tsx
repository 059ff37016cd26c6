import { useNavigation } from '@react-navigation/native';
import QueryContent from '../../../components/QueryContent';
import Screen from '../../../components/Screen';
import TopBar from '../../../components/TopBar';
import { useBottleQuery } from '../../../hooks/useBottles';
import type { StackNavigation } from '../../../navigation/types';
import ExistingBottleEditor from './ExistingBottleEditor';

interface Props {
  bottleId: string;
}

export default function ExistingBottleLoader({ bottleId }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const bottleQuery = useBottleQuery(bottleId);
  return bottleQuery.data ? (
    <ExistingBottleEditor key={bottleId} bottle={bottleQuery.data} />
  ) : (
    <Screen>
      <TopBar onBack={() => navigation.goBack()} />
      <QueryContent query={bottleQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
