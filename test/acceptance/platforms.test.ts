import { waitFor } from '@testing-library/react-native';
import type { RenderedApp } from '../phone/renderApp';
import type * as scenarios from './scenarios/platforms';
import { setUpBackend } from './support/setUpBackend';

const { runScenario, launchApp } = setUpBackend<typeof scenarios>('platforms');

async function linkSleeperLeague(app: RenderedApp, leagueId: string, teamName: string) {
  await app.pressControl('Link league');
  await app.enterText('Username or league ID', leagueId);
  await app.pressControl('Find my leagues');
  await app.pressControl('Import league');
  await app.pressControl(teamName, 'radio');
  await app.pressControl(`Claim ${teamName}`);
}

async function addEspnSeasons(app: RenderedApp, leagueId: string) {
  await app.pressControl('League menu');
  await app.pressControl('Settings');
  await app.pressControl('Add earlier seasons');
  await app.pressControl('ESPN', 'radio');
  await app.enterText('League ID or link', leagueId);
  await app.pressControl('Find my leagues');
  await app.pressControl('Import earlier seasons');
  await app.pressControl('Confirm 4 matches');
  await app.findByText('Everyone is matched');
  await app.pressControl('Back');
}

test("a player's career and a manager's ledger span a Sleeper league and its ESPN years", async () => {
  const league = await runScenario('createMovedLeague');
  const app = await launchApp(await runScenario('createUser'));
  await linkSleeperLeague(app, league.sleeperLeagueId, league.teamName);
  await addEspnSeasons(app, league.espnLeagueId);

  await app.pressControl('Stats', 'tab');
  await app.pressControl('Search players');
  await app.enterText('Player name', league.playerName);
  await app.pressControl(league.playerName);
  for (const { year, draftingTeamName } of league.seasons)
    expect(
      await app.findByLabelText(`${draftingTeamName}, ${year} · Draft`, { exact: false }),
    ).toBeOnTheScreen();

  await app.pressControl(`${league.teamName}, 2026`);
  for (const { year, teamTradeCount } of league.seasons)
    await waitFor(() => expect(app.getAllByText(new RegExp(`^${year} · from`))).toHaveLength(teamTradeCount));
});

test('Reconnect takes a league from expired credentials to idle', async () => {
  const { leagueId, commissioner, cookies } = await runScenario('createExpiredLeague');
  const app = await launchApp(commissioner);
  await app.pressControl('Sunday Syndicate');
  await app.findByText('ESPN sign-in expired');

  await app.pressControl('Reconnect');
  await app.enterText('espn_s2', cookies.espnS2);
  await app.enterText('SWID', cookies.swid.replace(/[{}]/g, ''));
  await app.pressControl('Connect and sync');

  await app.findByRole('button', { name: 'League menu' });
  await waitFor(async () => {
    const rows = await runScenario('queryDatabase', 'SELECT sync_state FROM leagues WHERE id = $1', [
      leagueId,
    ]);
    expect(rows).toEqual([{ sync_state: 'idle' }]);
    expect(app.queryByText('ESPN sign-in expired')).toBeNull();
  });
});

test('a MyFantasyLeague sign-in imports a private league', async () => {
  const { username, password } = await runScenario('createMflAccount');
  const app = await launchApp(await runScenario('createUser'));

  await app.pressControl('Link league');
  await app.pressControl('MyFantasyLeague', 'radio');
  await app.pressControl('Sign in', 'tab');
  await app.enterText('MyFantasyLeague username', ` ${username} `);
  await app.enterText('Password', password);
  await app.pressControl('Find my leagues');
  await app.pressControl('Import league');

  await app.findByRole('heading', { name: 'Claim your team' });
  expect(await app.findByText('2 seasons imported')).toBeOnTheScreen();
});
