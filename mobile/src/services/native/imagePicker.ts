import type { ImagePicker } from '../imagePicker';

export const nativeImagePicker: ImagePicker = {};
