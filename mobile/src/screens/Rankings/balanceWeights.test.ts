import { rankingWeightsSchema } from '@rafters/contracts/rankings';
import fc from 'fast-check';
import { balanceWeights } from './balanceWeights';

test('balanced weights are always valid', () => {
  const weight = fc.nat(100);
  fc.assert(
    fc.property(fc.record({ pointsFor: weight, allPlay: weight, form: weight }), weights => {
      expect(rankingWeightsSchema.safeParse(balanceWeights(weights)).success).toBe(true);
    }),
  );
});

test('balancing keeps the proportions', () => {
  expect(balanceWeights({ pointsFor: 100, allPlay: 60, form: 40 })).toEqual({
    pointsFor: 50,
    allPlay: 30,
    form: 20,
  });
});
