import { calculateTradeResult } from '@rafters/contracts/tradeGrade';
import { listLedgerStats, sortLedger } from './ledger';

const createEntry = (tradeId, received) => ({
  tradeId,
  results: { valueAtTrade: received && calculateTradeResult(received, 900) },
});
const ENTRIES = [
  createEntry('unknown', null),
  createEntry('D', 810),
  createEntry('B', 1000),
  createEntry('C', 950),
];

test('sorts by net value, with unknown results last', () => {
  expect(sortLedger(ENTRIES, 'valueAtTrade').map(entry => entry.tradeId)).toEqual(['B', 'C', 'D', 'unknown']);
});

test('counts B as a win, D as a loss and C as neither', () => {
  expect(listLedgerStats(ENTRIES, 'valueAtTrade')).toMatchObject([
    { label: 'Wins', value: '1' },
    { label: 'Losses', value: '1' },
    { label: 'Net value', value: '+60' },
  ]);
});
