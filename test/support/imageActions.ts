import { IMAGE_FIELD_NAME } from '@rafters/contracts/images';
import sharp from 'sharp';
import type { ApiClient } from './apiClient';

export function createBlankImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'purple' } });
}

export function postImage(client: ApiClient, leaguePath: string, content: Buffer) {
  return client.post(`${leaguePath}/images`).attach(IMAGE_FIELD_NAME, content, 'upload');
}

/** Uploads `image` as a PNG, and returns its URL. */
export async function uploadImage(
  client: ApiClient,
  leaguePath: string,
  image = createBlankImage(),
): Promise<string> {
  const { body } = await postImage(client, leaguePath, await image.png().toBuffer()).expect(201);
  return body.url;
}
