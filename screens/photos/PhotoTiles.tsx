import { FlatList, View } from 'react-native';
import Typography from '../../components/Typography';
import { PHOTO_KINDS, type Photo, type PhotoKind } from '../../domain/photo';
import { GUTTER } from '../../theme/layout';
import PhotoSlot from './PhotoSlot';
import PhotoTile from './PhotoTile';

const CONTENT_PADDING = { paddingHorizontal: GUTTER };

interface Props {
  /** Sorted by kind. */
  photos: Photo[];
  onOpen: (photoId: string) => void;
  onAdd: (kind: PhotoKind) => void;
}

/** The photos, followed by a slot for each kind that has none. */
export default function PhotoTiles({ photos, onOpen, onAdd }: Props) {
  const emptyKinds = PHOTO_KINDS.filter(kind => photos.every(photo => photo.kind !== kind));
  const renderSlots = (className: string) => (
    <View className="flex-row gap-2">
      {emptyKinds.map(kind => (
        <PhotoSlot key={kind} kind={kind} onAdd={onAdd} className={className} />
      ))}
    </View>
  );

  if (photos.length === 0) {
    return renderSlots('min-h-20 flex-1');
  }
  return (
    <View className="-mx-gutter">
      <FlatList
        horizontal
        data={photos}
        renderItem={({ item, index }) => (
          <PhotoTile
            photo={item}
            isFirstOfKind={item.kind !== photos[index - 1]?.kind}
            onOpen={onOpen}
          />
        )}
        ListFooterComponent={
          emptyKinds.length > 0 ? (
            <View className="grow justify-end gap-1.5">
              <Typography variant="overline">Add</Typography>
              {renderSlots('h-28 w-20')}
            </View>
          ) : null
        }
        initialNumToRender={4}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_PADDING}
      />
    </View>
  );
}
