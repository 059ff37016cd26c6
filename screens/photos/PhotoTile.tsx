import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Button from '../../components/Button';
import Typography from '../../components/Typography';
import type { Photo } from '../../domain/photo';
import { describePhoto } from '../../domain/photoDisplay';
import { formatEnumLabel } from '../../domain/text';
import { usePhotoUriQuery, useRemovePhoto } from '../../hooks/usePhotos';
import PhotoImage from './PhotoImage';

interface Props {
  photo: Photo;
  isFirstOfKind: boolean;
  onOpen: (photoId: string) => void;
}

export default memo(function PhotoTile({ photo, isFirstOfKind, onOpen }: Props) {
  const isFileMissing = usePhotoUriQuery(photo.fileUri).data === null;
  const removePhoto = useRemovePhoto();
  return (
    <View className="mr-2 w-28 grow justify-end gap-1.5">
      {isFirstOfKind && (
        <Typography variant="overline" numberOfLines={1} adjustsFontSizeToFit>
          {formatEnumLabel(photo.kind)}
        </Typography>
      )}
      {isFileMissing ? (
        <View className="min-h-28 rounded-medium bg-well pt-4">
          <PhotoImage photo={photo} className="grow" />
          <Button
            label="Remove"
            accessibleName={`Remove missing ${photo.kind} photo`}
            variant="text"
            onPress={() => removePhoto.run(photo.id)}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={describePhoto(photo)}
          onPress={() => onOpen(photo.id)}
          className="rounded-medium bg-well active:opacity-70"
        >
          <PhotoImage photo={photo} className="h-28 rounded-medium" />
        </Pressable>
      )}
    </View>
  );
});
