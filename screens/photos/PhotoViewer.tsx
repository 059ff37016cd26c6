import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Footer from '../../components/Footer';
import IconButton from '../../components/IconButton';
import ModalLayer from '../../components/ModalLayer';
import OverlayOutlet from '../../components/OverlayOutlet';
import Screen from '../../components/Screen';
import Typography from '../../components/Typography';
import { useFeedback } from '../../contexts/FeedbackContext';
import type { Photo, PhotoFields } from '../../domain/photo';
import { formatEnumLabel, joinDetails } from '../../domain/text';
import { formatDate } from '../../domain/time';
import { useRemovePhoto, useUpdatePhoto } from '../../hooks/usePhotos';
import CoverButton from './CoverButton';
import PhotoFormSheet from './PhotoFormSheet';
import PhotoImage from './PhotoImage';
import ZoomableView from './ZoomableView';

interface Props {
  photos: readonly Photo[];
  /** The element of `photos` that is shown. */
  photo: Photo;
  projectId: string | undefined;
  onChangePhoto: (photoId: string) => void;
  onClose: () => void;
}

export default function PhotoViewer({ photos, photo, projectId, onChangePhoto, onClose }: Props) {
  const { requestConfirmation } = useFeedback();
  const updatePhoto = useUpdatePhoto();
  const removePhoto = useRemovePhoto();
  const [isEditing, setIsEditing] = useState(false);
  const index = photos.indexOf(photo);

  function showAdjacentPhoto(offset: number) {
    const adjacentPhoto = photos[index + offset];
    if (adjacentPhoto) {
      onChangePhoto(adjacentPhoto.id);
    }
  }

  function saveFields(fields: PhotoFields) {
    updatePhoto.run({ photoId: photo.id, fields }, { onSuccess: () => setIsEditing(false) });
  }

  function confirmRemoval() {
    requestConfirmation({
      title: 'Remove this photo?',
      message: 'Ferrule’s copy is deleted. Your photo library is not changed.',
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: () => removePhoto.run(photo.id, { onSuccess: onClose }),
    });
  }

  return (
    <ModalLayer label="Photo viewer" onRequestClose={onClose}>
      {() => (
        <>
          <Screen>
            <View className="flex-row items-center gap-1 p-2">
              <IconButton icon={X} label="Close photo" onPress={onClose} />
              <Typography role="heading" variant="heading" className="flex-1">
                {`${index + 1} of ${photos.length}`}
              </Typography>
              <IconButton icon={Pencil} label="Edit photo" onPress={() => setIsEditing(true)} />
              <IconButton icon={Trash} label="Remove photo" onPress={confirmRemoval} />
            </View>
            <ZoomableView key={photo.id} onSwipe={showAdjacentPhoto}>
              <PhotoImage photo={photo} resizeMode="contain" className="flex-1" />
            </ZoomableView>
            <Footer>
              <View className="-mx-3 flex-row items-center gap-1 py-1">
                <IconButton
                  icon={ChevronLeft}
                  label="Previous photo"
                  isDisabled={index === 0}
                  onPress={() => showAdjacentPhoto(-1)}
                />
                <ScrollView className="max-h-40 flex-1">
                  <Typography variant="overline" color="accent" className="text-center">
                    {joinDetails(formatEnumLabel(photo.kind), formatDate(photo.takenAt))}
                  </Typography>
                  {photo.caption ? (
                    <Typography className="text-center">{photo.caption}</Typography>
                  ) : null}
                </ScrollView>
                <IconButton
                  icon={ChevronRight}
                  label="Next photo"
                  isDisabled={index === photos.length - 1}
                  onPress={() => showAdjacentPhoto(1)}
                />
              </View>
              {projectId !== undefined && <CoverButton projectId={projectId} photoId={photo.id} />}
            </Footer>
          </Screen>
          {isEditing && (
            <PhotoFormSheet
              title="Edit photo"
              initialFields={photo}
              onSubmit={saveFields}
              onClose={() => setIsEditing(false)}
            />
          )}
          <OverlayOutlet />
        </>
      )}
    </ModalLayer>
  );
}
