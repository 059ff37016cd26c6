import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/types';

export default function CatalogScreen({ navigation }: ScreenProps<'Catalog'>) {
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
    </Screen>
  );
}
