import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentProps, useState } from 'react';
import IconButton from './IconButton';
import MenuSheet, { type MenuItem } from './MenuSheet';

interface Props extends Partial<
  Pick<ComponentProps<typeof IconButton>, 'icon' | 'variant' | 'isDisabled' | 'isBusy'>
> {
  label: string;
  /** The menu's title, if it differs from the button's label. */
  title?: string;
  items: (MenuItem | false)[];
}

export default function MenuButton({
  label,
  title = label,
  items,
  icon = Ellipsis,
  ...buttonProps
}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
