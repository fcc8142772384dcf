import { formatNumber, formatOrdinal, formatRecord, formatSignedNumber } from './formatNumber';

test.each([
  [1234567.891, 2, '1,234,567.89'],
  [-5180, 0, '−5,180'],
  [-0.04, 1, '0.0'],
  [null, 0, '—'],
])('formats %p with %p decimals as %p', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test.each([
  [6.5, '+6.5'],
  [0.04, '0.0'],
])('formats %p with its sign as %p', (value, expected) => {
  expect(formatSignedNumber(value, 1)).toBe(expected);
});

test('formats ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 32].map(formatOrdinal).join()).toBe(
    '1st,2nd,3rd,4th,11th,12th,13th,21st,32nd',
  );
});

test('shows ties only in a record that has some', () => {
  expect([0, 1].map(ties => formatRecord({ wins: 7, losses: 3, ties }))).toEqual(['7–3', '7–3–1']);
});
