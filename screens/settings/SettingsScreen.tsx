import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/types';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
    </Screen>
  );
}
