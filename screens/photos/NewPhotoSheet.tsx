import { Image } from 'react-native';
import type { PhotoKind, PhotoOwner } from '../../domain/photo';
import { useAddPhoto, useDiscardPickedPhoto } from '../../hooks/usePhotos';
import type { PickedPhoto } from '../../services/photos/pickedPhotos';
import PhotoFormSheet from './PhotoFormSheet';

export interface PhotoDraft {
  pickedPhoto: PickedPhoto;
  kind: PhotoKind;
}

interface Props {
  owner: PhotoOwner;
  draft: PhotoDraft;
  onClose: () => void;
}

export default function NewPhotoSheet({ owner, draft: { pickedPhoto, kind }, onClose }: Props) {
  const addPhoto = useAddPhoto();
  const discardPickedPhoto = useDiscardPickedPhoto();

  function discardAndClose() {
    // A pending save is still reading the picked file, and closes the sheet when it succeeds.
    if (!addPhoto.isPending) {
      discardPickedPhoto.run();
      onClose();
    }
  }

  return (
    <PhotoFormSheet
      title="New photo"
      initialFields={{ kind, caption: '' }}
      preview={
        <Image
          accessible
          aria-label="Chosen photo"
          source={{ uri: pickedPhoto.previewUri }}
          accessibilityIgnoresInvertColors
          className="h-[104px] w-20 rounded-medium bg-well"
        />
      }
      onSubmit={fields => addPhoto.run({ owner, pickedPhoto, fields }, { onSuccess: onClose })}
      onClose={discardAndClose}
    />
  );
}
