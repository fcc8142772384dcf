import { IMAGE_FIELD_NAME, type ImageSource } from '@rafters/contracts/images';
import type { ImagePickResult } from '../../mobile/src/services/imagePicker';

export const TEST_IMAGE: ImageSource = {
  url: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWPotv0PRww4OQCarBVVUpLm+AAAAABJRU5ErkJggg==',
  width: 4,
  height: 3,
};

/** Picks `TEST_IMAGE`. For another result, call `pickImage.mockResolvedValueOnce`. */
export function createTestImagePicker() {
  return {
    pickImage: jest.fn(async (): Promise<ImagePickResult> => TEST_IMAGE),
    async createUploadBody({ url }: ImageSource) {
      const body = new FormData();
      body.append(IMAGE_FIELD_NAME, new Blob([Buffer.from(url.split(',')[1], 'base64')]), 'upload');
      return body;
    },
  };
}
