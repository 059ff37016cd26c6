import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useCallback, useMemo } from 'react';
import StateMessage from '../../../components/StateMessage';
import { useFeedback } from '../../../contexts/FeedbackContext';
import {
  type ShoppingItem,
  getStockAfterPurchase,
  groupShoppingItems,
} from '../../../domain/shoppingList';
import { useSetBottleStock } from '../../../hooks/useBottles';
import SectionedList from '../SectionedList';
import ShoppingRow from './ShoppingRow';

interface Props {
  items: ShoppingItem[];
}

export default function ShoppingList({ items }: Props) {
  const { showToast } = useFeedback();
  const { run: setBottleStock } = useSetBottleStock();
  const sections = useMemo(() => groupShoppingItems(items), [items]);

  const markBought = useCallback(
    (item: ShoppingItem) =>
      setBottleStock(
        { id: item.id, ...getStockAfterPurchase(item) },
        {
          onSuccess: () =>
            showToast({
              message: `Bought “${item.name}”.`,
              action: { label: 'Undo', onPress: () => setBottleStock(item) },
            }),
        },
      ),
    [setBottleStock, showToast],
  );

  return (
    <SectionedList
      sections={sections}
      getKey={item => item.id}
      renderRow={item => <ShoppingRow item={item} onMarkBought={markBought} />}
      ListEmptyComponent={
        <StateMessage
          icon={ShoppingBasket}
          title="Nothing to buy"
          message="Bottles that you mark low, empty or wishlist appear here."
        />
      }
    />
  );
}
