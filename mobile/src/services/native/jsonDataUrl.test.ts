import { createJsonDataUrl } from './jsonDataUrl';

test('preserves accents and emoji', () => {
  const content = { name: 'Déjà Vu 🏈' };

  const [, base64Text] = createJsonDataUrl(content).split('data:application/json;base64,');

  expect(JSON.parse(Buffer.from(base64Text, 'base64').toString('utf8'))).toEqual(content);
});
