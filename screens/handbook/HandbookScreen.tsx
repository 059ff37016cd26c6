import { useNavigation } from '@react-navigation/native';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { HANDBOOK_STAGES } from '../../domain/handbook';
import { useChecklistQuery } from '../../hooks/useHandbook';
import type { StackNavigation } from '../../navigation/types';
import TabHeader from '../TabHeader';
import ProjectSelector from './ProjectSelector';
import StageCard from './StageCard';

export default function HandbookScreen() {
  const navigation = useNavigation<StackNavigation>();
  const checklistQuery = useChecklistQuery();
  return (
    <Screen>
      <TabHeader title="Handbook" />
      <QueryContent query={checklistQuery}>
        {checklist => (
          <ScrollContent hasTabBar>
            <ProjectSelector checklist={checklist} />
            {HANDBOOK_STAGES.map(stage => (
              <StageCard
                key={stage}
                stage={stage}
                checklist={checklist}
                onOpenArticle={articleId => navigation.navigate('HandbookArticle', { articleId })}
              />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
