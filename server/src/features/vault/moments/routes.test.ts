import { expect, test } from 'vitest';
import { uploadImage } from '../../../../../test/support/imageActions';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { leaguePath, commissioner, member } = await server.createLeague();
const momentsPath = `${leaguePath}/vault/moments`;
const MOMENT = { title: 'The kneel-down', body: 'Lost by 0.1 on the last snap.', year: 2025, week: 7 };

async function addMoment(fields = {}) {
  return (await commissioner.post(momentsPath, { ...MOMENT, ...fields }).expect(201)).body.id;
}

async function findMoment(momentId) {
  return (await member.get(momentsPath)).body.items.find(moment => moment.id === momentId);
}

test('shows an added moment to members', async () => {
  expect(await findMoment(await addMoment())).toMatchObject({ ...MOMENT, image: null });
});

test('edits a moment', async () => {
  const momentId = await addMoment();

  await commissioner
    .put(`${momentsPath}/${momentId}`, { ...MOMENT, title: ' The knee ', week: null })
    .expect(204);

  expect(await findMoment(momentId)).toMatchObject({ title: 'The knee', week: null });
});

test('lists a season from its offseason back to its first week', async () => {
  for (const week of [2, null, 14]) await addMoment({ year: 2010, week });

  const { items } = (await member.get(momentsPath)).body;

  expect(items.filter(moment => moment.year === 2010).map(moment => moment.week)).toEqual([null, 14, 2]);
});

test('keeps the image through an edit', async () => {
  const imageUrl = await uploadImage(commissioner, leaguePath);
  const momentId = await addMoment({ imageUrl });

  await commissioner.put(`${momentsPath}/${momentId}`, { ...MOMENT, imageUrl }).expect(204);

  expect((await findMoment(momentId)).image.url).toBe(imageUrl);
});

test('erases an image that an edit removes', async () => {
  const imageUrl = await uploadImage(commissioner, leaguePath);

  await commissioner.put(`${momentsPath}/${await addMoment({ imageUrl })}`, MOMENT).expect(204);

  expect((await server.anonymous.get(imageUrl)).status).toBe(404);
});

test('deletes a moment with its image', async () => {
  const imageUrl = await uploadImage(commissioner, leaguePath);
  const momentId = await addMoment({ imageUrl });

  await commissioner.delete(`${momentsPath}/${momentId}`).expect(204);

  expect(await findMoment(momentId)).toBeUndefined();
  expect((await server.anonymous.get(imageUrl)).status).toBe(404);
});

test.each([
  [{ title: '  ' }, "The title can't be blank."],
  [{ body: 'x'.repeat(2001) }, 'The story can be up to 2,000 characters.'],
  [{ imageUrl: '/elsewhere.png' }, "That image wasn't uploaded to this league. Attach it again."],
])('refuses invalid fields (%#)', async (fields, expectedMessage) => {
  const { body } = await commissioner.post(momentsPath, { ...MOMENT, ...fields }).expect(400);

  expect(body.error.message).toBe(expectedMessage);
});

test("refuses a member's writes", async () => {
  const momentPath = `${momentsPath}/${await addMoment()}`;

  const responses = [
    await member.post(momentsPath, MOMENT),
    await member.put(momentPath, MOMENT),
    await member.delete(momentPath),
  ];

  expect(responses.map(response => response.status)).toEqual([403, 403, 403]);
});

test("does not find another league's moment", async () => {
  const other = await server.createLeague();

  const response = await other.commissioner.delete(`${other.leaguePath}/vault/moments/${await addMoment()}`);

  expect(response.status).toBe(404);
});
