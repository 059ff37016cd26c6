import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Button from '../../components/Button';
import { useCoverPhotoIdQuery, useSetCoverPhoto } from '../../hooks/usePhotos';

interface Props {
  projectId: string;
  photoId: string;
}

export default function CoverButton({ projectId, photoId }: Props) {
  const isCover = useCoverPhotoIdQuery(projectId).data === photoId;
  const setCoverPhoto = useSetCoverPhoto();
  return (
    <Button
      label={isCover ? 'Stop using as cover' : 'Set as cover'}
      icon={isCover ? StarOff : Star}
      variant="secondary"
      onPress={() => setCoverPhoto.run({ projectId, photoId: isCover ? null : photoId })}
    />
  );
}
