import Eye from 'lucide-react-native/icons/eye';
import { View } from 'react-native';
import CheckMark from '../../components/CheckMark';
import GroupHeading from '../../components/GroupHeading';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import {
  type HandbookArticle,
  formatCheckProgress,
  getCheckProgress,
  isCheckDone,
} from '../../domain/handbook';
import { useSaveTick } from '../../hooks/useHandbook';
import type { Checklist } from '../../services/handbook/checklist';
import ProjectSelector from './ProjectSelector';

interface Props {
  article: HandbookArticle;
  checklist: Checklist;
}

/** Without a chosen project, the checks are a plain list. */
export default function ArticleChecks({ article, checklist }: Props) {
  const { project, ticks } = checklist;
  const saveTick = useSaveTick();

  function renderCheck({ key, text }: HandbookArticle['checks'][number]) {
    if (!project) {
      return <ListRow key={key} title={text} leading={<Icon source={Eye} color="muted" />} />;
    }
    const isDone = isCheckDone(ticks, article.id, key);
    const check = { projectId: project.id, handbookItemId: article.id, checkKey: key };
    return (
      <ListRow
        key={key}
        title={text}
        leading={<CheckMark isChecked={isDone} />}
        isChecked={isDone}
        onPress={() => saveTick.run({ ...check, done: !isDone })}
      />
    );
  }

  return (
    <View className="gap-3 pt-2">
      <GroupHeading
        title="Checks"
        detail={project ? formatCheckProgress(getCheckProgress([article], ticks)) : undefined}
      />
      <ProjectSelector checklist={checklist} />
      <View>{article.checks.map(renderCheck)}</View>
    </View>
  );
}
