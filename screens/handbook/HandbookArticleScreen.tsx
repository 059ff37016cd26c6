import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/types';

export default function HandbookArticleScreen({ navigation }: ScreenProps<'HandbookArticle'>) {
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
    </Screen>
  );
}
