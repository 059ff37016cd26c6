import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import GroupHeading from '../../components/GroupHeading';
import Notice from '../../components/Notice';
import type { PhotoKind, PhotoOwner } from '../../domain/photo';
import { usePhotoPicker, usePhotosQuery } from '../../hooks/usePhotos';
import NewPhotoSheet, { type PhotoDraft } from './NewPhotoSheet';
import PhotoTiles from './PhotoTiles';
import PhotoViewer from './PhotoViewer';

const DEFAULT_KINDS: Record<PhotoOwner['ownerType'], PhotoKind> = {
  project: 'reference',
  miniature: 'before',
  layer: 'test',
};

interface Props {
  /** Must already be stored. */
  owner: PhotoOwner;
  /** Offers each photo as this project's cover. */
  projectId?: string;
}

export default function PhotoStrip({ owner, projectId }: Props) {
  const { data: photos, isError, refetch } = usePhotosQuery(owner.ownerId);
  const openPicker = usePhotoPicker();
  const [draft, setDraft] = useState<PhotoDraft | null>(null);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const viewedPhoto = photos?.find(photo => photo.id === viewedPhotoId);

  function pickPhoto(kind: PhotoKind) {
    // On iOS, a draft that arrived while another sheet was open has a Modal that never appeared.
    setDraft(null);
    openPicker(pickedPhoto => setDraft({ pickedPhoto, kind }));
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between">
        <GroupHeading title="Photos" />
        <Button
          label="Add photo"
          variant="text"
          onPress={() => pickPhoto(DEFAULT_KINDS[owner.ownerType])}
          className="-mr-2"
        />
      </View>
      <View className="min-h-20">
        {isError ? (
          <Notice tone="danger" message="Couldn’t load the photos.">
            <Button label="Try again" variant="text" onPress={() => void refetch()} />
          </Notice>
        ) : (
          photos && <PhotoTiles photos={photos} onOpen={setViewedPhotoId} onAdd={pickPhoto} />
        )}
      </View>
      {draft && <NewPhotoSheet owner={owner} draft={draft} onClose={() => setDraft(null)} />}
      {photos && viewedPhoto && (
        <PhotoViewer
          photos={photos}
          photo={viewedPhoto}
          projectId={projectId}
          onChangePhoto={setViewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </View>
  );
}
