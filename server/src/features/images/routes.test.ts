import { MAX_IMAGE_BYTES } from '@rafters/contracts/images';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { connectToChat } from '../../../../test/support/chatActions';
import { createBlankImage, postImage, uploadImage } from '../../../../test/support/imageActions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { deleteUnattachedImagesJob } from './cleanupJob';

const server = await setUpTestServer();
const { league, leaguePath, member, guest } = await server.createLeague();

async function uploadAndDownload(content: Buffer): Promise<Buffer> {
  const { body } = await postImage(member, leaguePath, content).expect(201);
  return (await server.anonymous.get(body.url).expect('Content-Type', 'image/jpeg')).body;
}

test('scales a large image down to 1,600 pixels', async () => {
  const download = await uploadAndDownload(await createBlankImage(3200, 1000).png().toBuffer());

  expect(await sharp(download).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 500 });
});

test.each(['jpeg', 'png', 'gif', 'webp'] as const)('accepts a %s and reports its size', async format => {
  const response = await postImage(
    member,
    leaguePath,
    await createBlankImage(40, 30).toFormat(format).toBuffer(),
  );

  expect(response.body).toMatchObject({ width: 40, height: 30 });
});

test("removes a photo's GPS data", async () => {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '44/1 30/1 4/1', GPSMapDatum: 'WGS-84' };
  const photo = await createBlankImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
  expect(photo.includes('WGS-84')).toBe(true);

  const download = await uploadAndDownload(photo);

  expect(download.includes('WGS-84')).toBe(false);
  expect((await sharp(download).metadata()).exif).toBeUndefined();
});

test('turns a photo upright before it drops the orientation tag', async () => {
  const photo = await createBlankImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect((await postImage(member, leaguePath, photo)).body).toMatchObject({ width: 30, height: 40 });
});

test.each([
  ['text', async () => Buffer.from('not an image')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a JPEG signature without an image', async () => Buffer.from('ffd8ff0000000000', 'hex')],
  ['a truncated JPEG', async () => (await createBlankImage(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
])('refuses %s as unreadable', async (_description, createContent) => {
  const response = await postImage(member, leaguePath, await createContent()).expect(400);

  expect(response.body.error.code).toBe('image_unreadable');
});

test('refuses a file above 10 MB', async () => {
  const response = await postImage(member, leaguePath, Buffer.alloc(MAX_IMAGE_BYTES + 1)).expect(413);

  expect(response.body.error.message).toBe('An image can be up to 10 MB.');
});

test('refuses an image above 50 megapixels from its header alone', async () => {
  const jpeg = await createBlankImage().jpeg().toBuffer();
  const heightOffset = jpeg.indexOf('ffc0', 0, 'hex') + 5;
  jpeg.writeUInt16BE(8000, heightOffset);
  jpeg.writeUInt16BE(8000, heightOffset + 2);

  const response = await postImage(member, leaguePath, jpeg).expect(413);

  expect(response.body.error.message).toBe('An image can be up to 50 megapixels.');
});

test.each([
  ['a JSON body', request => request.send({ image: 'text' })],
  ['another field name', request => request.attach('photo', Buffer.from('content'), 'upload')],
  [
    'a broken multipart body',
    request => request.type('multipart/form-data; boundary=x').send('--x\r\nbroken'),
  ],
])('refuses %s as a missing image', async (_description, addBody) => {
  const response = await addBody(member.post(`${leaguePath}/images`)).expect(400);

  expect(response.body.error.code).toBe('image_missing');
});

test('a guest cannot upload', async () => {
  await postImage(guest, leaguePath, await createBlankImage().png().toBuffer()).expect(403);
});

test("an image's URL stays the same for hours", async () => {
  const imageUrl = await uploadImage(member, leaguePath);
  server.clock.advanceTime({ hours: 6 });

  const message = await (await connectToChat(member, league.id)).sendMessage('', { imageUrl });

  expect(message.image.url).toBe(imageUrl);
});

test('a URL works for at least a day and expires within two', async () => {
  const imageUrl = await uploadImage(member, leaguePath);

  server.clock.advanceTime({ hours: 24 });
  await server.anonymous.get(imageUrl).expect(200);
  server.clock.advanceTime({ hours: 24 });
  await server.anonymous.get(imageUrl).expect(404);
});

test('a URL with a later expiry or without a signature is refused', async () => {
  const imageUrl = await uploadImage(member, leaguePath);

  await server.anonymous.get(imageUrl.replace('expires=1', 'expires=2')).expect(404);
  await server.anonymous.get(imageUrl.split('?')[0]).expect(404);
});

test("one image's signature does not open another", async () => {
  const [path] = (await uploadImage(member, leaguePath)).split('?');
  const [, query] = (await uploadImage(member, leaguePath)).split('?');

  await server.anonymous.get(`${path}?${query}`).expect(404);
});

test('after a day, only uploads that nothing uses are deleted', async () => {
  const [unusedUrl, imageUrl] = [
    await uploadImage(member, leaguePath),
    await uploadImage(member, leaguePath),
  ];
  await (await connectToChat(member, league.id)).sendMessage('', { imageUrl });
  server.clock.advanceTime({ hours: 25 });

  await deleteUnattachedImagesJob.run(server.context, {});

  await server.anonymous.get(unusedUrl).expect(404);
  await server.anonymous.get(imageUrl).expect(200);
});
