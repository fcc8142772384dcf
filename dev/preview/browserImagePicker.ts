import { IMAGE_FIELD_NAME, MAX_IMAGE_SIDE } from '@rafters/contracts/images';
import type { ImagePicker } from '../../mobile/src/services/imagePicker';

function chooseFile() {
  return new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    for (const eventName of ['change', 'cancel'])
      input.addEventListener(eventName, () => resolve(input.files?.[0]));
    input.click();
  });
}

/** Scales the picture down as the phone's picker does. */
async function scaleImage(file: File) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(bitmap.width, bitmap.height));
  const size = { width: Math.ceil(bitmap.width * scale), height: Math.ceil(bitmap.height * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, size.width, size.height);
  return { url: canvas.toDataURL('image/jpeg', 0.8), ...size };
}

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const file = await chooseFile();
    return file ? scaleImage(file).catch(() => 'unreadable' as const) : 'cancelled';
  },
  async createUploadBody({ url }) {
    const body = new FormData();
    body.append(IMAGE_FIELD_NAME, await (await fetch(url)).blob());
    return body;
  },
};
