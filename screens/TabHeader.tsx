import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import IconButton from '../components/IconButton';
import Typography from '../components/Typography';
import type { StackNavigation } from '../navigation/types';

interface Props {
  title: string;
  /** Shown before the Settings icon. */
  secondaryAction?: ReactNode;
  /** The round accent button. */
  primaryAction?: ReactNode;
}

export default function TabHeader({ title, secondaryAction, primaryAction }: Props) {
  const navigation = useNavigation<StackNavigation>();
  return (
    <View className="flex-row items-center gap-1.5 px-gutter py-3">
      <Typography
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {title}
      </Typography>
      {secondaryAction}
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
      {primaryAction}
    </View>
  );
}
