import Screen from '../../components/Screen';
import TabHeader from '../TabHeader';

export default function PaintsScreen() {
  return (
    <Screen>
      <TabHeader title="Paints" />
    </Screen>
  );
}
