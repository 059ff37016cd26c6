import { View } from 'react-native';
import ActionRow from './ActionRow';
import type { IconSource } from './Icon';
import ScrollContent from './ScrollContent';
import Sheet from './Sheet';

export interface MenuItem {
  icon: IconSource;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  /** Called after the menu has closed. */
  onPress: () => void;
}

interface Props {
  title: string;
  /** False entries are skipped, for items that depend on a condition. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export default function MenuSheet({ title, items, onClose }: Props) {
  const visibleItems = items.filter(item => item !== false);
  return (
    <Sheet title={title} onClose={onClose}>
      {dismissModal => (
        <ScrollContent>
          <View>
            {visibleItems.map((item, index) => (
              <ActionRow
                key={index}
                {...item}
                hasDivider={index < visibleItems.length - 1}
                onPress={() =>
                  dismissModal(() => {
                    onClose();
                    item.onPress();
                  })
                }
              />
            ))}
          </View>
        </ScrollContent>
      )}
    </Sheet>
  );
}
