import { useFeedback } from '../contexts/FeedbackContext';
import {
  addPhoto,
  findCoverPhotoId,
  findPhotoUri,
  listPhotos,
  removePhoto,
  setCoverPhoto,
  updatePhoto,
} from '../services/photos/photos';
import {
  type PickedPhoto,
  discardPickedPhoto,
  openPhotoAccessSettings,
  pickPhoto,
} from '../services/photos/pickedPhotos';
import { useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

export const usePhotosQuery = (ownerId: string) =>
  useServiceQuery(['photos', 'list', ownerId], context => listPhotos(context, ownerId));
export const usePhotoUriQuery = (fileUri: string) =>
  useServiceQuery(['photos', 'uri', fileUri], context => findPhotoUri(context, fileUri));
export const useCoverPhotoIdQuery = (projectId: string) =>
  useServiceQuery(['projects', 'coverPhotoId', projectId], context =>
    findCoverPhotoId(context, projectId),
  );

export const useAddPhoto = () => useAction(addPhoto);
export const useDiscardPickedPhoto = () => useAction(discardPickedPhoto);
export const useUpdatePhoto = () => useAction(updatePhoto);
export const useRemovePhoto = () => useAction(removePhoto);
export const useSetCoverPhoto = () => useAction(setCoverPhoto);

/** Returns a function that opens the system picker. A cancel or a denial shows its toast. */
export function usePhotoPicker(): (onPick: (pickedPhoto: PickedPhoto) => void) => void {
  const { showToast } = useFeedback();
  const pick = useAction(pickPhoto, 'Couldn’t load that photo. Nothing was added.');
  const openSettings = useAction(openPhotoAccessSettings, 'Couldn’t open Settings.');

  return onPick =>
    pick.run(undefined, {
      onSuccess: result => {
        switch (result.outcome) {
          case 'picked':
            return onPick(result.pickedPhoto);
          case 'cancelled':
            return showToast({
              message: 'No photo added. If photos were missing, allow access in Settings.',
            });
          case 'denied':
            return showToast({
              message: 'Photo access is denied. Allow it in Settings to add photos.',
              isError: true,
              action: { label: 'Open Settings', onPress: () => openSettings.run() },
            });
        }
      },
    });
}
