import { calculateTradeResult } from '@rafters/contracts/tradeGrade';
import { describeOfferVerdict, describeValueVerdict } from './verdicts';

function createSides(owlsValue, foxesValue) {
  const isKnown = owlsValue !== undefined;
  return [
    { team: { name: 'Owls' }, result: isKnown ? calculateTradeResult(owlsValue, foxesValue) : null },
    { team: { name: 'Foxes' }, result: isKnown ? calculateTradeResult(foxesValue, owlsValue) : null },
  ];
}

test.each([
  [[100, 98], [100, 95], 'Even on the day, and still even.'],
  [[100, 98], [75, 100], 'Even on the day. Foxes now lead by 25%.'],
  [[100, 50], [100, 80], 'Owls won it on the day, and now lead by 20%.'],
  [[100, 50], [60, 100], 'Owls won it on the day. Foxes now lead by 40%.'],
  [[100, 50], [100, 100], 'Owls won it on the day. It is even now.'],
  [[], [1500, 0], 'Owls now lead by 1,500.'],
  [[], [1000, 701], 'Owls now lead by 29%.'],
])('describes %j then and %j now as "%s"', (valuesAtTrade, valuesNow, expectedVerdict) => {
  expect(describeValueVerdict(createSides(...valuesAtTrade), createSides(...valuesNow))).toBe(
    expectedVerdict,
  );
});

test('says how much would even out an offer', () => {
  expect(describeOfferVerdict(createSides(4000, 3000))).toBe('Owls win by 25%. Add 1,000 to even it out.');
});
