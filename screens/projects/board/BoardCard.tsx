import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Typography from '../../../components/Typography';
import { hasStepsToPaint } from '../../../domain/miniature';
import type { NextAction } from '../../../domain/nextAction';
import type { MiniatureSummary } from '../../../domain/projectSummaries';
import { joinDetails } from '../../../domain/text';
import type { StackNavigation } from '../../../navigation/types';
import StatusTag, { type Status } from '../StatusTag';

interface Props {
  name: string;
  status: Status;
  cover?: ReactNode;
  /** The counts and the progress bar. */
  children: ReactNode;
  nextAction: NextAction | null;
  nextActionOwnerName?: string;
  /** The miniature that the play button opens in desk mode. */
  deskMiniature: MiniatureSummary | null;
  onPress: () => void;
}

export default function BoardCard({
  name,
  status,
  cover,
  children,
  nextAction,
  nextActionOwnerName,
  deskMiniature,
  onPress,
}: Props) {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Card className="mb-3">
      <Pressable
        role="button"
        onPress={onPress}
        className="overflow-hidden rounded-large active:opacity-70"
      >
        {cover}
        <View className="gap-2 px-4 pb-4 pt-3.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Typography variant="heading" className="max-w-full">
              {name}
            </Typography>
            <StatusTag status={status} />
          </View>
          {children}
          {nextAction && (
            <View className="min-h-touch justify-end gap-0.5 pr-14">
              <Typography variant="overline" numberOfLines={1}>
                {joinDetails('Next', nextActionOwnerName)}
              </Typography>
              <Typography variant="label" numberOfLines={2}>
                {nextAction.text}
              </Typography>
            </View>
          )}
        </View>
      </Pressable>
      {deskMiniature && hasStepsToPaint(deskMiniature.status, deskMiniature.progress) && (
        <View className="absolute bottom-3 right-4">
          <IconButton
            icon={Play}
            label={`Paint ${deskMiniature.name}`}
            variant="tinted"
            onPress={() => navigation.navigate('DeskMode', { miniatureId: deskMiniature.id })}
          />
        </View>
      )}
    </Card>
  );
}
