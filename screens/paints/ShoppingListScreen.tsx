import Share from 'lucide-react-native/icons/share';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { useShareShoppingList, useShoppingListQuery } from '../../hooks/useBottles';
import type { ScreenProps } from '../../navigation/types';
import ShoppingList from './shoppingList/ShoppingList';

export default function ShoppingListScreen({ navigation }: ScreenProps<'ShoppingList'>) {
  const itemsQuery = useShoppingListQuery();
  const shareList = useShareShoppingList();
  return (
    <Screen>
      <TopBar title="To buy" onBack={navigation.goBack}>
        {Boolean(itemsQuery.data?.length) && (
          <IconButton
            icon={Share}
            label="Share the list"
            isBusy={shareList.isPending}
            onPress={shareList.run}
          />
        )}
      </TopBar>
      <QueryContent query={itemsQuery}>{items => <ShoppingList items={items} />}</QueryContent>
    </Screen>
  );
}
