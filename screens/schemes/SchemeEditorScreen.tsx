import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { useSchemeQuery } from '../../hooks/useSchemes';
import type { ScreenProps } from '../../navigation/types';
import SchemeContent from './editor/SchemeContent';
import SchemeExportMenu from './editor/SchemeExportMenu';
import SchemeOptionsMenu from './editor/SchemeOptionsMenu';

export default function SchemeEditorScreen({ navigation, route }: ScreenProps<'SchemeEditor'>) {
  const schemeQuery = useSchemeQuery(route.params.schemeId);
  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        {schemeQuery.data && (
          <>
            <SchemeExportMenu
              schemeId={route.params.schemeId}
              isEmpty={schemeQuery.data.layers.length === 0}
            />
            <SchemeOptionsMenu {...schemeQuery.data} />
          </>
        )}
      </TopBar>
      <QueryContent query={schemeQuery}>{detail => <SchemeContent {...detail} />}</QueryContent>
    </Screen>
  );
}
