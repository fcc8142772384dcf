import { expect, test } from 'vitest';
import { calculateForm } from './form';

test('divides the mean of the last 3 games by the season mean', () => {
  expect(calculateForm([4, 10, 12, 14])).toBe(1.2);
});

test('is undefined under 3 games', () => {
  expect(calculateForm([10, 12])).toBeNull();
});

test.each([[[0, 0, 0]], [[-4, 1, 1]]])('is undefined for %j, whose mean is not positive', points => {
  expect(calculateForm(points)).toBeNull();
});
