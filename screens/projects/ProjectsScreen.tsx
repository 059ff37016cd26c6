import Screen from '../../components/Screen';
import TabHeader from '../TabHeader';

export default function ProjectsScreen() {
  return (
    <Screen>
      <TabHeader title="Projects" />
    </Screen>
  );
}
