import { describeDay, describeTypists } from './chatText';

test.each([
  ['2026-11-18T00:00', 'Today'],
  ['2026-11-17T23:59', 'Yesterday'],
  ['2026-11-12T12:00', 'Thursday'],
  ['2026-11-11T12:00', 'Nov 11'],
  ['2025-11-18T12:00', 'Nov 18, 2025'],
])('the day of %s reads "%s"', (time, expectedText) => {
  expect(describeDay(time, new Date('2026-11-18T12:00'))).toBe(expectedText);
});

test.each([
  [['Bench Mob'], 'Bench Mob is typing'],
  [['Bench Mob', 'Hail Marys'], 'Bench Mob and Hail Marys are typing'],
  [['Bench Mob', 'Hail Marys', 'Chain Gang'], '3 managers are typing'],
])('the typists %j read "%s"', (names, expectedText) => {
  expect(describeTypists(names)).toBe(expectedText);
});
