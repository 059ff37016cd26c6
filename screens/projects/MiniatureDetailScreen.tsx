import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/types';

export default function MiniatureDetailScreen({ navigation }: ScreenProps<'MiniatureDetail'>) {
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
    </Screen>
  );
}
