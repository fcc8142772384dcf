import { maxBy, sumBy } from 'es-toolkit';
import { afterEach, describe, expect, test } from 'vitest';
import { createLeagueWithNewAccount } from '../../../../../test/support/leagueWithNewAccount';
import { listAllItems } from '../../../../../test/support/pagination';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const { leaguePath, source, commissioner, member, memberTeam, syncLeague } = await server.createLeague({
  teamCount: 12,
  seasonCount: 2,
  format: 'redraft',
});
const [sourceSeason] = source.seasons;
const vaultPath = `${leaguePath}/vault`;

async function getSeason(year) {
  return (await member.get(`${vaultPath}/seasons/${year}`)).body;
}

async function getTitleCount(managerId) {
  const { allTimeTable } = (await member.get(`${vaultPath}/rivalries`)).body;
  return allTimeTable.find(row => row.manager.managerId === managerId).titleCount;
}

describe('an imported season', () => {
  test('starts its final standings with the finalists', async () => {
    const { standings, championTeamId, runnerUpTeamId } = await getSeason(2025);

    expect(standings.slice(0, 2).map(team => team.teamId)).toEqual([championTeamId, runnerUpTeamId]);
  });

  test('has only the games that lead to the title in its bracket', async () => {
    expect((await getSeason(2025)).bracket.map(round => round.games.length)).toEqual([2, 2, 1]);
  });

  test('names the pickup with the most starter points', async () => {
    const pickupPoints = sourceSeason.transactions
      .filter(({ type }) => type !== 'trade')
      .flatMap(({ week, assets }) =>
        assets.filter(asset => asset.toTeamId).map(asset => ({ week, ...asset })),
      )
      .map(pickup => {
        const starts = sourceSeason.teamWeeks
          .filter(({ teamId, week }) => teamId === pickup.toTeamId && week >= pickup.week)
          .flatMap(({ lineup }) =>
            lineup.filter(entry => entry.isStarter && entry.playerId === pickup.playerId),
          );
        return sumBy(starts, start => start.points);
      });

    expect((await getSeason(2025)).bestPickup.points).toBeCloseTo(Math.max(...pickupPoints));
  });

  test('names the trade with the largest gain in starter points', async () => {
    const trades = await listAllItems(member, `${leaguePath}/trades?year=2025`);
    const expectedTrade = maxBy(trades, trade =>
      Math.max(...trade.sides.map(side => side.results.pointsSince.net)),
    );

    expect((await getSeason(2025)).bestTrade.trade.id).toBe(expectedTrade.id);
  });

  test('has every pick on its draft board', async () => {
    const { drafts } = (await member.get(`${vaultPath}/seasons/2025/draft`)).body;

    expect(drafts[0].map(pick => pick.pickNumber)).toEqual(
      sourceSeason.draftPicks.map(pick => pick.pickNumber),
    );
  });

  test.each(['1999', 'last'])('is not found for the year %s', async year => {
    expect((await member.get(`${vaultPath}/seasons/${year}`)).status).toBe(404);
  });
});

describe('a champion override', async () => {
  const championPath = `${vaultPath}/seasons/2025/champion`;
  const platformSeason = await getSeason(2025);
  const lastTeam = platformSeason.standings.at(-1);
  const override = { championTeamId: lastTeam.teamId, runnerUpTeamId: null };
  afterEach(() => commissioner.delete(championPath).expect(204));

  test('moves the title', async () => {
    await commissioner.put(championPath, override).expect(204);

    expect(await getTitleCount(lastTeam.managerId)).toBe(1);
    expect(await getTitleCount(platformSeason.standings[0].managerId)).toBe(0);
  });

  test('survives a sync that imports the season again', async () => {
    await commissioner.put(championPath, override).expect(204);
    await server.context.pool.query('DELETE FROM season_imports');

    await syncLeague();

    expect(await getSeason(2025)).toMatchObject({ ...override, isChampionOverridden: true });
  });

  test('can be undone after a second override', async () => {
    await commissioner.put(championPath, override).expect(204);
    await commissioner
      .put(championPath, { ...override, championTeamId: platformSeason.runnerUpTeamId })
      .expect(204);

    await commissioner.delete(championPath).expect(204);

    expect((await getSeason(2025)).championTeamId).toBe(platformSeason.championTeamId);
  });

  test("refuses another season's team", async () => {
    expect(
      (await commissioner.put(championPath, { ...override, championTeamId: memberTeam.id })).status,
    ).toBe(404);
  });

  test('refuses a season in progress', async () => {
    const { body } = await commissioner.put(`${vaultPath}/seasons/2026/champion`, {
      ...override,
      championTeamId: memberTeam.id,
    });

    expect(body.error.code).toBe('season_not_complete');
  });

  test('refuses a member', async () => {
    expect((await member.put(championPath, override)).status).toBe(403);
  });
});

describe('a typed-in season', () => {
  const manualPath = `${vaultPath}/manual-seasons`;
  const champion = { managerId: memberTeam.managerId, name: memberTeam.name };
  const formerManager = { managerId: null, name: 'Uncle Ray' };
  const season = { year: 2010, champion, runnerUp: formerManager };
  const createRecords = (value, recordKey = 'highestWeek') => [{ recordKey, holder: formerManager, value }];
  afterEach(() => commissioner.delete(`${manualPath}/2010`));

  test('gets a banner', async () => {
    await commissioner.post(manualPath, season).expect(201);

    expect((await member.get(vaultPath)).body.banners.at(-1)).toMatchObject(season);
  });

  test('adds a title to the all-time table', async () => {
    const previousCount = await getTitleCount(champion.managerId);

    await commissioner.post(manualPath, season).expect(201);

    expect(await getTitleCount(champion.managerId)).toBe(previousCount + 1);
  });

  test.each([1301.5, '1301.5', ' 1,301.5 ', '1301,5'])(
    'enters the top ten with the value %j',
    async value => {
      await commissioner.post(manualPath, { ...season, records: createRecords(value) }).expect(201);

      const { entries } = (await member.get(`${vaultPath}/records/highestWeek`)).body;

      expect(entries[0]).toMatchObject({ value: 1301.5, holder: formerManager, year: 2010 });
    },
  );

  test('can move to another year', async () => {
    await commissioner.post(manualPath, { ...season, year: 2009 }).expect(201);

    await commissioner.put(`${manualPath}/2009`, season).expect(204);

    expect((await member.get(vaultPath)).body.banners.map(banner => banner.year)).toEqual([2026, 2025, 2010]);
  });

  test('is kept when an edit is refused', async () => {
    await commissioner.post(manualPath, season).expect(201);

    await commissioner.put(`${manualPath}/2010`, { ...season, year: 2025 }).expect(409);

    expect(await getSeason(2010)).toMatchObject({ ...season, isManual: true });
  });

  test.each([
    [{ year: 2025 }, 'The Vault already has the 2025 season.'],
    [{ year: 2030 }, "2030 hasn't been played yet."],
    [{ year: 'last year' }, 'Enter a year like 2012.'],
    [{ runnerUp: champion }, "The champion can't also be the runner-up."],
    [{ champion: { ...champion, managerId: memberTeam.id } }, "We couldn't find that manager."],
    [{ records: createRecords('lots') }, 'Enter a number like 187.4.'],
    [{ records: createRecords(7.5, 'longestWinStreak') }, 'Enter a whole number of games.'],
  ])('is refused with invalid fields (%#)', async (fields, expectedMessage) => {
    expect((await commissioner.post(manualPath, { ...season, ...fields })).body.error.message).toBe(
      expectedMessage,
    );
  });

  test('follows a merge of its champion', async () => {
    const { league, commissioner: user } = await createLeagueWithNewAccount(server);
    const oldManager = league.managers.find(manager => manager.lastYear === 2025);
    const newManager = league.managers.find(manager => manager.firstYear === 2026);
    const merges = [{ sourceManagerId: oldManager.managerId, targetManagerId: newManager.managerId }];
    await user
      .post(`/leagues/${league.id}/vault/manual-seasons`, { ...season, champion: oldManager })
      .expect(201);

    await user.post(`/leagues/${league.id}/manager-merges`, { merges });

    const { banners } = (await user.get(`/leagues/${league.id}/vault`)).body;
    expect(banners.at(-1).champion.managerId).toBe(newManager.managerId);
  });

  test('is refused from a member', async () => {
    expect((await member.post(manualPath, season)).status).toBe(403);
  });
});
