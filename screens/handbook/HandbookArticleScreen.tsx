import { View } from 'react-native';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import Typography from '../../components/Typography';
import { getArticle } from '../../domain/handbook';
import { formatEnumLabel } from '../../domain/text';
import { useChecklistQuery } from '../../hooks/useHandbook';
import type { ScreenProps } from '../../navigation/types';
import ArticleChecks from './ArticleChecks';

export default function HandbookArticleScreen({
  navigation,
  route,
}: ScreenProps<'HandbookArticle'>) {
  const article = getArticle(route.params.articleId);
  const checklistQuery = useChecklistQuery();
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <ScrollContent>
        <View className="gap-1">
          <Typography variant="overline" color="accent">
            {formatEnumLabel(article.stage)}
          </Typography>
          <Typography role="heading" variant="display">
            {article.title}
          </Typography>
          <Typography variant="largeBody" color="muted">
            {article.summary}
          </Typography>
        </View>
        {article.body.split('\n\n').map(paragraph => (
          <Typography key={paragraph}>{paragraph}</Typography>
        ))}
        <QueryContent query={checklistQuery}>
          {checklist => <ArticleChecks article={article} checklist={checklist} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
