import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import Card from '../../components/Card';
import GroupHeading from '../../components/GroupHeading';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import Tag from '../../components/Tag';
import {
  type HandbookArticle,
  type HandbookStage,
  formatCheckProgress,
  getCheckProgress,
  listStageArticles,
} from '../../domain/handbook';
import { formatCount, formatEnumLabel } from '../../domain/text';
import type { Checklist } from '../../services/handbook/checklist';

interface Props {
  stage: HandbookStage;
  checklist: Checklist;
  onOpenArticle: (articleId: string) => void;
}

export default function StageCard({ stage, checklist: { project, ticks }, onOpenArticle }: Props) {
  const title = formatEnumLabel(stage);
  const articles = listStageArticles(stage);
  const progress = getCheckProgress(articles, ticks);

  function renderArticleProgress(article: HandbookArticle) {
    const { checkCount, doneCheckCount } = getCheckProgress([article], ticks);
    return doneCheckCount === 0 ? (
      <Icon source={ChevronRight} color="muted" size={18} />
    ) : (
      <Tag
        label={`${doneCheckCount} of ${checkCount}`}
        tone={doneCheckCount === checkCount ? 'good' : 'neutral'}
      />
    );
  }

  return (
    <Card className="px-4 pb-1 pt-4">
      <View className="gap-2 pb-1">
        <GroupHeading
          title={title}
          detail={project ? formatCheckProgress(progress) : formatCount(articles.length, 'article')}
        />
        {project && (
          <ProgressBar
            label={`${title} checks`}
            value={progress.doneCheckCount}
            max={progress.checkCount}
          />
        )}
      </View>
      {articles.map((article, index) => (
        <ListRow
          key={article.id}
          title={article.title}
          subtitle={article.summary}
          trailing={renderArticleProgress(article)}
          hasDivider={index < articles.length - 1}
          onPress={() => onOpenArticle(article.id)}
        />
      ))}
    </Card>
  );
}
