import { IMAGE_FIELD_NAME, MAX_IMAGE_SIDE } from '@rafters/contracts/images';
import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../imagePicker';

export const nativeImagePicker: ImagePicker = {
  async pickImage() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_IMAGE_SIDE,
      maxHeight: MAX_IMAGE_SIDE,
      quality: 0.8,
      includeBase64: true,
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return 'cancelled';
    if (errorCode === 'permission') return 'denied';

    const { base64, type = 'image/jpeg', width, height } = assets?.[0] ?? {};
    return base64 && width && height ? { url: `data:${type};base64,${base64}`, width, height } : 'unreadable';
  },

  async createUploadBody({ url }) {
    const body = new FormData();
    // The server detects the format from the content.
    body.append(IMAGE_FIELD_NAME, { uri: url, name: 'upload', type: 'application/octet-stream' });
    return body;
  },
};
