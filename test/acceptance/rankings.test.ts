import { waitFor } from '@testing-library/react-native';
import type { RenderedApp } from '../phone/renderApp';
import type * as scenarios from './scenarios/rankings';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp } = setUpBackend<typeof scenarios>('rankings');

async function setWeights(app: RenderedApp, pointsFor: number, allPlay: number, form: number) {
  await app.pressControl('Metric weights');
  await app.setSlider('Points for', pointsFor);
  await app.setSlider('All-play record', allPlay);
  await app.setSlider('Recent form', form);
}

function listTeamNames(app: RenderedApp) {
  return app.getAllByTestId('power-team-name').map(element => element.props.children);
}

test('check 7: Save stays disabled at 50/30/30', async () => {
  const { commissioner } = await runScenario('createLeague');
  const app = await launchApp(commissioner);
  await app.openLeagueTab('Rankings');

  await setWeights(app, 50, 30, 30);

  expect(app.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('check 7: saving 50/30/20 reorders the rankings', async () => {
  const { commissioner, expectedNames } = await runScenario('createRankedLeague', {
    pointsFor: 50,
    allPlay: 30,
    form: 20,
  });
  const app = await launchApp(commissioner);
  await app.openLeagueTab('Rankings');
  await waitFor(() => expect(listTeamNames(app)).not.toEqual(expectedNames));

  await setWeights(app, 50, 30, 20);
  await app.pressControl('Save');

  await waitFor(() => expect(listTeamNames(app)).toEqual(expectedNames));
});

test('a member has no Metric weights button', async () => {
  const { member } = await runScenario('createLeague');
  const app = await launchApp(member);

  await app.openLeagueTab('Rankings');

  await app.findAllByTestId('power-team-name');
  expect(app.queryByRole('button', { name: 'Metric weights' })).toBeNull();
});

test('a matchup opens its lineups', async () => {
  const { member } = await runScenario('createLeague');
  const app = await launchApp(member);
  await app.openLeagueTab('Rankings');

  await app.pressControl('Scores', 'tab');
  await app.pressControl('Waiver Wolves');

  expect(await app.findByText('Starters')).toBeOnTheScreen();
});
