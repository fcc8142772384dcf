import type { ImageSource } from '@rafters/contracts/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Touchable } from '../Button/Touchable';
import { Icon } from '../Text/Icon';
import { useImageUri } from './useImageUri';

/** The thumbnail of a draft's image, with a button that removes it. */
export function AttachmentPreview({
  image,
  onRemove,
}: {
  image: ImageSource;
  onRemove: () => void;
}): ReactElement {
  const uri = useImageUri(image.url);
  return (
    <View className="self-start pr-2 pt-2">
      <Image
        accessible
        aria-label="Attached photo"
        source={{ uri }}
        className="h-[72px] w-[72px] rounded-control bg-cardRaised"
      />
      <Touchable
        aria-label="Remove photo"
        haptic="removal"
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full border border-outlineEmphasis bg-cardRaised">
          <Icon icon={X} size={14} />
        </View>
      </Touchable>
    </View>
  );
}
