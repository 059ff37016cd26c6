import type { ReactNode } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import Typography from '../../components/Typography';

interface Props {
  title: string;
  children: ReactNode;
}

export default function SettingsGroup({ title, children }: Props) {
  return (
    <View className="gap-2">
      <Typography role="heading" variant="overline">
        {title}
      </Typography>
      <Card className="px-4 py-1">{children}</Card>
    </View>
  );
}
