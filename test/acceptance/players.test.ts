import { fireEvent, within } from '@testing-library/react-native';
import { Axios } from 'axios';
import { processColor } from 'react-native';
import { getManagerColor } from '../../mobile/src/theme/managerColors';
import type * as scenarios from './scenarios/players';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp } = setUpBackend<typeof scenarios>('players');
const requestSpy = jest.spyOn(Axios.prototype, 'request');
let league: Awaited<ReturnType<typeof scenarios.createRunningBackLeague>>;

beforeAll(async () => {
  league = await runScenario('createRunningBackLeague');
});

async function openStats() {
  const app = await launchApp(league.session);
  await app.openLeagueTab('Stats');
  await app.findByText('How it works');
  return app;
}

async function openBestCareer() {
  const app = await openStats();
  await app.pressControl('Sort by POR');
  await app.pressControl(league.bestName);
  const chart = await app.findByRole('slider', { name: 'Weekly points' });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return { app, chart };
}

test('check 4: a running back who averages 14.5 shows +6.5 when the 25th averages 8.0', async () => {
  const app = await openStats();

  await app.pressControl('Search players');
  await app.enterText('Player name', league.bestName);

  const row = await app.findByRole('button', { name: new RegExp(`^${league.bestName}, RB`) });
  expect(within(row).getByText('+6.5')).toBeOnTheScreen();
});

test('check 6: a player who has been on 3 rosters has three stint rows', async () => {
  const { app } = await openBestCareer();

  const rows = app.getAllByRole('button', { name: /per game$/ });

  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveAccessibleName(/^Red Zone Royals, .* 4 weeks, 43.5 points, 14.5 per game/);
  expect(rows[1]).toHaveAccessibleName(/^Waiver Wolves, .* 4 weeks, 58.0 points, 14.5 per game/);
  expect(rows[2]).toHaveAccessibleName(/^Fourth & Long, .* 3 weeks, 43.5 points, 14.5 per game/);
});

test('check 6: the chart has a line in the colour of each of the three teams', async () => {
  const { chart } = await openBestCareer();

  const strokes = chart
    .queryAll(element => element.type === 'RNSVGPath')
    .map(path => path.props.stroke?.payload);

  expect(strokes).toEqual(
    expect.arrayContaining([0, 1, 2].map(index => processColor(getManagerColor(index)))),
  );
});

test('the chart reads out the selected week', async () => {
  const { app, chart } = await openBestCareer();

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(app.getByText('2026 Week 2')).toBeOnTheScreen();
});

test('the explanation names the replacement player', async () => {
  const app = await openStats();

  await app.pressControl('How it works');

  expect(await app.findByRole('button', { name: `RB ${league.replacementName} 8.0` })).toBeOnTheScreen();
});

test('sorting and filtering Stats makes no request', async () => {
  const app = await openStats();
  requestSpy.mockClear();

  await app.pressControl('RB');
  await app.pressControl('Sort by Form');
  await app.pressControl('Show:');
  await app.pressControl('My team', 'radio');

  expect(await app.findByText(/^1 player,/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('Player Career makes one request', async () => {
  const app = await openStats();
  requestSpy.mockClear();

  await app.pressControl(/, value /);

  await app.findByText('What these numbers mean');
  expect(requestSpy).toHaveBeenCalledTimes(1);
});
