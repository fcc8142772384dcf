import type { ImageSource } from '@rafters/contracts/images';
import { clsx } from 'clsx';
import { clamp } from 'es-toolkit';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { Touchable } from '../Button/Touchable';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';
import { PhotoViewer } from './PhotoViewer';
import { useImageUri } from './useImageUri';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

interface PhotoProps {
  image: ImageSource;
  /** Gives the width. The height follows from the image's size, before it has loaded. */
  className?: string;
  onLongPress?: () => void;
}

/** An attached image that opens full screen. */
export function Photo({ image, className = 'w-full', onLongPress }: PhotoProps): ReactElement {
  const uri = useImageUri(image.url);
  // Both hold a URL rather than a flag, because lists recycle this component for other images.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [viewedUrl, setViewedUrl] = useState<string | null>(null);
  const hasFailed = failedUrl === image.url;

  return (
    <>
      <Touchable
        aria-label={hasFailed ? 'Load photo again' : 'View photo'}
        onPress={() => (hasFailed ? setFailedUrl(null) : setViewedUrl(image.url))}
        onLongPress={onLongPress}
        className={clsx(
          'items-center justify-center gap-2 overflow-hidden rounded-panel bg-cardRaised',
          className,
        )}
        style={{ aspectRatio: clamp(image.width / image.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) }}
      >
        {hasFailed ? (
          <>
            <Icon icon={ImageOff} size={24} color="foregroundMuted" />
            <AppText variant="caption" color="foregroundSecondary">
              Tap to load this photo
            </AppText>
          </>
        ) : (
          <Image
            key={uri}
            source={{ uri }}
            onError={() => setFailedUrl(image.url)}
            className="absolute inset-0"
          />
        )}
      </Touchable>
      {viewedUrl ? <PhotoViewer url={viewedUrl} onClose={() => setViewedUrl(null)} /> : null}
    </>
  );
}
