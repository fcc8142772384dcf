import { formatEfficiency, sumLuck } from './careerStats';

test('weights career efficiency by points, not by season', () => {
  const seasons = [
    { lineupPoints: 50, bestLineupPoints: 100 },
    { lineupPoints: 900, bestLineupPoints: 900 },
  ];

  expect(formatEfficiency(seasons)).toBe('95.0%');
});

test('has no efficiency without a recorded bench', () => {
  expect(formatEfficiency([{ lineupPoints: 0, bestLineupPoints: 0 }])).toBe('—');
});

test('has no luck before the first result', () => {
  expect(sumLuck([{ luck: null }])).toBeNull();
});
