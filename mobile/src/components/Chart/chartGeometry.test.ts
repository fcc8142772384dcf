import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  calculateMovingAverages,
  calculateValueAxis,
  listLineSegments,
  SECTION_COUNT,
  selectVisibleTicks,
} from './chartGeometry';

test('colours each stroke like the point that it leads to', () => {
  const points = ['red', 'red', 'blue', 'blue', 'red'].map(color => ({ color }));

  expect(listLineSegments(points)).toEqual([
    { startIndex: 0, endIndex: 1, color: 'red' },
    { startIndex: 1, endIndex: 3, color: 'blue' },
    { startIndex: 3, endIndex: 4, color: 'red' },
  ]);
});

test('fits every value on the axis, negative ones too', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 80 })), values => {
      const { minimum, step } = calculateValueAxis(values.map(value => ({ value })));
      return step > 0 && values.every(value => value >= minimum && value <= minimum + step * SECTION_COUNT);
    }),
  );
});

test('averages over fewer points at the ends of the line', () => {
  expect(
    calculateMovingAverages(
      [0, 6, 12].map(value => ({ value })),
      1,
    ),
  ).toEqual([3, 6, 9]);
});

test('drops the season labels that would overlap at 250 weeks', () => {
  const ticks = range(15).map(index => ({ index: index * 17, label: String(2012 + index) }));

  const labels = selectVisibleTicks(ticks, 40).map(tick => tick.label);

  expect(labels).toEqual(['2012', '2015', '2018', '2021', '2024']);
});
