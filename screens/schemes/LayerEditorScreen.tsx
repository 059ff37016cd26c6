import { useState } from 'react';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { createId } from '../../domain/ids';
import { useSchemeQuery } from '../../hooks/useSchemes';
import type { ScreenProps } from '../../navigation/types';
import LayerForm from './layer/LayerForm';

export default function LayerEditorScreen({ navigation, route }: ScreenProps<'LayerEditor'>) {
  const { schemeId } = route.params;
  const [layerId] = useState(() => route.params.layerId ?? createId());
  const schemeQuery = useSchemeQuery(schemeId);
  // The form stays mounted through a failed refetch, so that its edits are not lost.
  return (
    <Screen>
      {schemeQuery.data ? (
        <LayerForm schemeId={schemeId} layerId={layerId} layers={schemeQuery.data.layers} />
      ) : (
        <>
          <TopBar onBack={navigation.goBack} />
          <QueryContent query={schemeQuery}>{() => null}</QueryContent>
        </>
      )}
    </Screen>
  );
}
