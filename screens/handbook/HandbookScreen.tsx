import Screen from '../../components/Screen';
import TabHeader from '../TabHeader';

export default function HandbookScreen() {
  return (
    <Screen>
      <TabHeader title="Handbook" />
    </Screen>
  );
}
