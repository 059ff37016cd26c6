import { memo, useMemo } from 'react';
import { View } from 'react-native';
import GroupHeading from '../../../components/GroupHeading';
import Tag from '../../../components/Tag';
import Typography from '../../../components/Typography';
import {
  MINIATURE_STATUSES,
  type MiniatureFields,
  formatMiniatureKind,
} from '../../../domain/miniature';
import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import { useUpdateMiniature } from '../../../hooks/useMiniatures';
import PhotoStrip from '../../photos/PhotoStrip';
import NextActionCard from '../NextActionCard';
import StatusButton from '../StatusButton';
import AssignedScheme from './AssignedScheme';

interface Props {
  detail: MiniatureDetail;
}

export default memo(function MiniatureHeader({ detail }: Props) {
  const { miniature, project, scheme, layers, progress, nextAction } = detail;
  const updateMiniature = useUpdateMiniature();
  // The header renders again for every tick, and the photos need not.
  const photoStrip = useMemo(
    () => (
      <PhotoStrip
        owner={{ ownerType: 'miniature', ownerId: miniature.id }}
        projectId={project.id}
      />
    ),
    [miniature.id, project.id],
  );

  function saveFields(fields: Partial<MiniatureFields>, onSuccess?: () => void) {
    updateMiniature.run({ miniatureId: miniature.id, fields }, { onSuccess });
  }

  return (
    <View className="gap-3 pt-1">
      <View className="-mb-2">
        <Typography variant="overline" color="accent">
          {project.name}
        </Typography>
        <Typography role="heading" variant="title">
          {miniature.name}
        </Typography>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Tag label={formatMiniatureKind(miniature)} />
          <StatusButton
            status={miniature.status}
            options={MINIATURE_STATUSES}
            hint="Done records every step’s recipe as it is today. Later changes to the scheme won’t affect it."
            onChange={status => saveFields({ status })}
          />
        </View>
      </View>
      <NextActionCard
        nextAction={nextAction}
        typedText={miniature.nextAction}
        onSaveText={(text, onSuccess) => saveFields({ nextAction: text }, onSuccess)}
      />
      <AssignedScheme
        miniatureId={miniature.id}
        isMiniatureDone={miniature.status === 'done'}
        scheme={scheme}
        layers={layers}
      />
      {photoStrip}
      <GroupHeading
        title="Brush steps"
        detail={
          progress.stepCount > 0 ? `${progress.doneStepCount} of ${progress.stepCount}` : undefined
        }
        className="pt-2"
      />
    </View>
  );
});
