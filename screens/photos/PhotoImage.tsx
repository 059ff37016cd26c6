import clsx from 'clsx';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Typography from '../../components/Typography';
import type { Photo } from '../../domain/photo';
import { describePhoto } from '../../domain/photoDisplay';
import { usePhotoUriQuery } from '../../hooks/usePhotos';

interface Props {
  photo: Pick<Photo, 'fileUri' | 'caption' | 'kind'>;
  /** Must give the image its size. */
  className: string;
  resizeMode?: 'cover' | 'contain';
}

/** A stored photo, or a placeholder if its file is missing or cannot be decoded. */
export default function PhotoImage({ photo, className, resizeMode = 'cover' }: Props) {
  const { data: uri, isError } = usePhotoUriQuery(photo.fileUri);
  // A URI and not a flag, because list rows are recycled for other photos.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isMissing = isError || uri === null || uri === failedUri;
  return (
    <View
      accessible
      role="img"
      aria-label={isMissing ? `${describePhoto(photo)}, file missing` : describePhoto(photo)}
      className={clsx(
        'items-center justify-center gap-1 overflow-hidden',
        isMissing && 'bg-well',
        className,
      )}
    >
      {isMissing && (
        <>
          <Icon source={ImageOff} color="muted" />
          <Typography variant="caption" className="text-center">
            Photo missing
          </Typography>
        </>
      )}
      {!isMissing && uri !== undefined && (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode={resizeMode}
          // Android downsamples a cropped thumbnail, and keeps a whole photo sharp for zooming.
          resizeMethod={resizeMode === 'cover' ? 'resize' : 'scale'}
          onError={() => setFailedUri(uri)}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
