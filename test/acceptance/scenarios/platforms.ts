import { addFakeLeague, linkFakeLeague } from '../../support/platformLeagues';
import type { TestServer } from '../../support/testServer';

export * from './common';

export function createMflAccount(server: TestServer) {
  return addFakeLeague(server, 'mfl', { isPrivate: true, seasonCount: 2 }).signInFields;
}

/** Returns a private ESPN league whose cookies have expired, and the account's new ones. */
export async function createExpiredLeague(server: TestServer) {
  const { fake, league, commissioner, syncLeague } = await linkFakeLeague(server, 'espn', {
    isPrivate: true,
  });
  fake.expireCredentials();
  await syncLeague();
  return { leagueId: league.id, commissioner: commissioner.session, cookies: fake.signInFields };
}

/** Serves a league whose 2025 season is on ESPN and whose 2026 season is on Sleeper. */
export function createMovedLeague(server: TestServer) {
  const options = { seed: 500, format: 'redraft' } as const;
  const espnLeague = addFakeLeague(server, 'espn', { ...options, lastYear: 2025 });
  const sleeperLeague = server.addSleeperLeague({ ...options, lastFinalWeek: 4 });
  const seasons = [...espnLeague.source.seasons, ...sleeperLeague.source.seasons];
  const [firstPick] = seasons[1].draftPicks;
  const player = server.platforms.world.players.find(({ id }) => id === firstPick.playerId)!;
  const getTeamName = (teamId: string) => seasons[1].teams.find(({ id }) => id === teamId)!.name;

  return {
    espnLeagueId: espnLeague.externalLeagueId,
    sleeperLeagueId: sleeperLeague.externalLeagueId,
    /** The first pick of 2026, and the team that made it. */
    playerName: `${player.firstName} ${player.lastName}`,
    teamName: getTeamName(firstPick.teamId),
    seasons: seasons.map(({ year, draftPicks, transactions }) => ({
      year,
      draftingTeamName: getTeamName(draftPicks.find(pick => pick.playerId === player.id)!.teamId),
      teamTradeCount: transactions.filter(
        ({ type, assets }) => type === 'trade' && assets.some(asset => asset.toTeamId === firstPick.teamId),
      ).length,
    })),
  };
}
