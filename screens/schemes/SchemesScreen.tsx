import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useCallback, useState } from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import StateMessage from '../../components/StateMessage';
import { useCreateScheme, useSchemesQuery } from '../../hooks/useSchemes';
import type { SchemeFields } from '../../domain/scheme';
import type { StackNavigation } from '../../navigation/types';
import TabHeader from '../TabHeader';
import SchemeBoard from './board/SchemeBoard';
import SchemeFormSheet from './SchemeFormSheet';

export default function SchemesScreen() {
  const navigation = useNavigation<StackNavigation>();
  const schemesQuery = useSchemesQuery();
  const createScheme = useCreateScheme();
  const [isCreating, setIsCreating] = useState(false);
  const openScheme = useCallback(
    (schemeId: string) => navigation.navigate('SchemeEditor', { schemeId }),
    [navigation],
  );

  function createAndOpenScheme(fields: SchemeFields) {
    createScheme.run(fields, {
      onSuccess: scheme => {
        setIsCreating(false);
        openScheme(scheme.id);
      },
    });
  }

  return (
    <Screen>
      <TabHeader
        title="Schemes"
        secondaryAction={
          <IconButton
            icon={FileDown}
            label="Import a scheme"
            onPress={() => navigation.navigate('SchemeImport')}
          />
        }
        primaryAction={
          <IconButton
            icon={Plus}
            label="New scheme"
            variant="accent"
            onPress={() => setIsCreating(true)}
          />
        }
      />
      <QueryContent query={schemesQuery}>
        {schemes =>
          schemes.length > 0 ? (
            <SchemeBoard schemes={schemes} onOpenScheme={openScheme} />
          ) : (
            <ScrollContent hasTabBar>
              <StateMessage
                icon={SwatchBook}
                title="No schemes yet"
                message="A scheme is your recipe: every layer in order, with its paints and parts."
              >
                <Button label="Create a scheme" icon={Plus} onPress={() => setIsCreating(true)} />
              </StateMessage>
            </ScrollContent>
          )
        }
      </QueryContent>
      {isCreating && (
        <SchemeFormSheet onSubmit={createAndOpenScheme} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
