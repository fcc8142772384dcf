import { expect, test } from 'vitest';
import { createLeagueWithNewAccount } from '../../../../test/support/leagueWithNewAccount';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { startSync } from '../sync/syncJobs';
import { claimTeam, waitForSync } from '../../../../test/support/leagueActions';

const server = await setUpTestServer();

async function createHistory() {
  const { commissioner, league, source } = await createLeagueWithNewAccount(server);
  const leaguePath = `/leagues/${league.id}`;
  const getHistory = async () => (await commissioner.get(`${leaguePath}/manager-history`)).body;
  const findTeam = async (year, name = 'Bench Mob') =>
    (await getHistory()).teams.find(team => team.year === year && team.name === name);
  const mergeManagers = (sourceTeam, targetTeam) =>
    commissioner.post(`${leaguePath}/manager-merges`, {
      merges: [{ sourceManagerId: sourceTeam.managerId, targetManagerId: targetTeam.managerId }],
    });
  const assignTeam = (team, managerId) =>
    commissioner.put(`${leaguePath}/teams/${team.teamId}/manager`, { managerId });

  async function reimportOldSeason() {
    source.seasons[0].teams[0].name = 'Renamed';
    await server.context.pool.query('UPDATE season_imports SET needs_refetch = true WHERE league_id = $1', [
      league.id,
    ]);
    await startSync(server.context, league.id);
    await waitForSync(commissioner, league.id);
    expect(await findTeam(2025, 'Renamed')).toBeDefined();
  }

  return {
    commissioner,
    league,
    leaguePath,
    getHistory,
    findTeam,
    mergeManagers,
    assignTeam,
    reimportOldSeason,
    oldTeam: await findTeam(2025),
    newTeam: await findTeam(2026),
  };
}

test('suggests the two accounts of one team', async () => {
  const { getHistory, oldTeam, newTeam } = await createHistory();

  expect((await getHistory()).suggestions).toEqual([
    { sourceManagerId: oldTeam.managerId, targetManagerId: newTeam.managerId, reason: 'same_team_name' },
  ]);
});

test("a merge extends the target's career", async () => {
  const { commissioner, leaguePath, mergeManagers, oldTeam, newTeam } = await createHistory();

  await mergeManagers(oldTeam, newTeam).expect(204);

  const { body } = await commissioner.get(leaguePath);
  expect(body.managers.filter(manager => manager.name === 'Bench Mob')).toMatchObject([
    { firstYear: 2025, lastYear: 2026 },
  ]);
});

test('a merge survives a sync that imports the season again', async () => {
  const { findTeam, mergeManagers, reimportOldSeason, oldTeam, newTeam } = await createHistory();
  await mergeManagers(oldTeam, newTeam);

  await reimportOldSeason();

  expect((await findTeam(2025)).managerId).toBe(newTeam.managerId);
});

test('undoing a merge restores the history', async () => {
  const { commissioner, leaguePath, getHistory, mergeManagers, oldTeam, newTeam } = await createHistory();
  const expectedHistory = await getHistory();
  await mergeManagers(oldTeam, newTeam).expect(204);

  await commissioner.delete(`${leaguePath}/manager-merges/${oldTeam.managerId}`);

  expect(await getHistory()).toEqual(expectedHistory);
});

test('refuses to merge managers who played in the same season', async () => {
  const { findTeam, mergeManagers, oldTeam } = await createHistory();

  const { body } = await mergeManagers(oldTeam, await findTeam(2025, 'Waiver Wolves'));

  expect(body.error.message).toBe('That would give Waiver Wolves two teams in 2025.');
});

test('refuses to merge away a claimed manager', async () => {
  const { commissioner, league, mergeManagers, oldTeam, newTeam } = await createHistory();
  await claimTeam(commissioner, league.id, 'Bench Mob');

  const { body } = await mergeManagers(newTeam, oldTeam);

  expect(body.error.code).toBe('manager_is_claimed');
});

test('a reassigned season survives a sync that imports it again', async () => {
  const { findTeam, assignTeam, reimportOldSeason, oldTeam, newTeam } = await createHistory();
  await assignTeam(oldTeam, newTeam.managerId);

  await reimportOldSeason();

  expect(await findTeam(2025)).toMatchObject({ managerId: newTeam.managerId, isReassigned: true });
});

test("clearing an assignment gives the season back to the platform's owner", async () => {
  const { findTeam, assignTeam, oldTeam, newTeam } = await createHistory();
  await assignTeam(oldTeam, newTeam.managerId).expect(204);

  await assignTeam(oldTeam, null);

  expect(await findTeam(2025)).toEqual(oldTeam);
});
