import { getInitials } from './formatText';

test.each([
  ['Fourth & Long', 'FL'],
  ['The Office League', 'OL'],
  ["Édouard's 🔥 team", 'ÉT'],
  ['🏈🏈', '🏈'],
])('the initials of %p are %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
