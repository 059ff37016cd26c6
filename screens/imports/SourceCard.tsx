import type { ReactNode } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import Typography from '../../components/Typography';

interface Props {
  title: string;
  description: string;
  children: ReactNode;
}

export default function SourceCard({ title, description, children }: Props) {
  return (
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography color="muted">{description}</Typography>
      </View>
      {children}
    </Card>
  );
}
