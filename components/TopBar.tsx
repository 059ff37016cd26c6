import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import IconButton from './IconButton';
import Typography from './Typography';

interface Props {
  onBack: () => void;
  title?: string;
  /** The screen's actions. */
  children?: ReactNode;
}

export default function TopBar({ onBack, title, children }: Props) {
  return (
    <View className="flex-row items-center py-2 pl-2 pr-3">
      <IconButton icon={ChevronLeft} iconSize={24} label="Back" onPress={onBack} />
      <View className="flex-1">
        {title ? (
          <Typography role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Typography>
        ) : null}
      </View>
      {children}
    </View>
  );
}
