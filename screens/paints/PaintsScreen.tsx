import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import FileDown from 'lucide-react-native/icons/file-down';
import LibraryBig from 'lucide-react-native/icons/library-big';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import MenuButton from '../../components/MenuButton';
import type { MenuItem } from '../../components/MenuSheet';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import StateMessage from '../../components/StateMessage';
import { useBottlesQuery } from '../../hooks/useBottles';
import type { StackNavigation } from '../../navigation/types';
import TabHeader from '../TabHeader';
import Inventory from './inventory/Inventory';

export default function PaintsScreen() {
  const navigation = useNavigation<StackNavigation>();
  const bottlesQuery = useBottlesQuery();

  const addActions: MenuItem[] = [
    {
      icon: LibraryBig,
      title: 'Pick from the catalog',
      subtitle: 'Tick paints or whole ranges, swatches included',
      onPress: () => navigation.navigate('Catalog', {}),
    },
    {
      icon: PencilLine,
      title: 'Type one in',
      subtitle: 'Any paint or medium. Only the name is needed',
      onPress: () => navigation.navigate('BottleEditor', {}),
    },
    {
      icon: FileDown,
      title: 'Import a CSV or list',
      subtitle: 'From a spreadsheet, another app or your notes',
      onPress: () => navigation.navigate('InventoryImport'),
    },
  ];

  return (
    <Screen>
      <TabHeader
        title="Paints"
        secondaryAction={
          <IconButton
            icon={ShoppingBasket}
            label="To buy"
            onPress={() => navigation.navigate('ShoppingList')}
          />
        }
        primaryAction={
          <MenuButton icon={Plus} label="Add paints" variant="accent" items={addActions} />
        }
      />
      <QueryContent query={bottlesQuery}>
        {bottles =>
          bottles.length > 0 ? (
            <Inventory bottles={bottles} />
          ) : (
            <ScrollContent hasTabBar>
              <StateMessage
                icon={Droplets}
                title="Add your first bottle"
                message="Keep track of the paints you own, and use them in your schemes."
              >
                {addActions.map(({ icon, title, onPress }, index) => (
                  <Button
                    key={title}
                    label={title}
                    icon={icon}
                    variant={index === 0 ? 'primary' : 'secondary'}
                    onPress={onPress}
                  />
                ))}
              </StateMessage>
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
