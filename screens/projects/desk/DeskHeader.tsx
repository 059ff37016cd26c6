import Droplets from 'lucide-react-native/icons/droplets';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ProgressBar from '../../../components/ProgressBar';
import Typography from '../../../components/Typography';
import type { StepDetail } from '../../../domain/brushStep';
import type { DeskPosition } from '../../../domain/deskMode';
import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import RequiredBottlesSheet from './RequiredBottlesSheet';

interface Props {
  detail: MiniatureDetail;
  position: DeskPosition<StepDetail>;
  onClose: () => void;
}

export default function DeskHeader({ detail: { miniature, progress }, position, onClose }: Props) {
  const { stepCount, doneStepCount } = progress;
  const [isListingBottles, setIsListingBottles] = useState(false);
  return (
    <View className="gap-3 px-gutter py-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Typography variant="overline" numberOfLines={1}>
            {miniature.name}
          </Typography>
          <Typography variant="label" aria-live="polite">
            {position.step
              ? `Step ${position.index + 1} of ${stepCount}`
              : `${doneStepCount} of ${stepCount} done`}
          </Typography>
        </View>
        {doneStepCount < stepCount && (
          <Button
            label="Bottles"
            accessibleName="Bottles to pull"
            icon={Droplets}
            variant="text"
            onPress={() => setIsListingBottles(true)}
          />
        )}
        <IconButton icon={X} label="Close desk mode" variant="filled" onPress={onClose} />
      </View>
      <ProgressBar label="Steps done" value={doneStepCount} max={stepCount} />
      {isListingBottles && (
        <RequiredBottlesSheet
          miniatureId={miniature.id}
          onClose={() => setIsListingBottles(false)}
        />
      )}
    </View>
  );
}
