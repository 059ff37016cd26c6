import { View } from 'react-native';
import Typography from '../../../components/Typography';
import { usePhotosQuery } from '../../../hooks/usePhotos';
import PhotoImage from '../../photos/PhotoImage';

interface Props {
  layerId: string;
}

/** The layer's newest test photo, if it has one. */
export default function TestPhoto({ layerId }: Props) {
  const { data: photos = [] } = usePhotosQuery(layerId);
  const photo = photos.filter(({ kind }) => kind === 'test').at(-1);
  return photo ? (
    <View className="gap-1.5">
      <Typography variant="overline">Test photo</Typography>
      <PhotoImage
        photo={photo}
        resizeMode="contain"
        className="h-64 w-full rounded-large bg-well"
      />
      {photo.caption !== '' && <Typography>{photo.caption}</Typography>}
    </View>
  ) : null;
}
