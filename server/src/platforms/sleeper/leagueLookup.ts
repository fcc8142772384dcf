import { sortBy } from 'es-toolkit';
import { createPlatformError, PlatformError } from '../platformError';
import type { SleeperApi } from './api';
import { accountSchema, leagueSchema, stateSchema, userSchema, type SleeperLeague } from './responses';

/** How many members' league lists are searched for a renewal, in case some have left. */
const RENEWAL_SEARCH_USER_COUNT = 3;

/** Returns the league id in a bare id or a URL such as `https://sleeper.com/leagues/123/team`. */
function extractLeagueId(text: string): string | undefined {
  return /^(?:.*\/leagues?\/)?(\d+)(?:[/?#].*)?$/i.exec(text.replace(/\s/g, ''))?.[1];
}

/** Follows renewals. Sleeper has no forward link, so the next season is looked up in members' league lists. */
export async function findNewestSeason(api: SleeperApi, league: SleeperLeague): Promise<SleeperLeague> {
  if (league.sport !== 'nfl')
    throw new PlatformError('platform_not_found', "That Sleeper league isn't a football league.");
  if (league.status !== 'complete') return league;

  const users = await api.fetchList(`/league/${league.league_id}/users`, userSchema);
  const commissionersFirst = sortBy(users, [user => !user.is_owner]);
  for (const user of commissionersFirst.slice(0, RENEWAL_SEARCH_USER_COUNT)) {
    const nextLeagues = await api.fetchList(
      `/user/${user.user_id}/leagues/nfl/${league.season + 1}`,
      leagueSchema,
    );
    const renewal = nextLeagues.find(next => next.previous_league_id === league.league_id);
    if (renewal) return findNewestSeason(api, renewal);
  }
  return league;
}

export async function getLeagueByReference(api: SleeperApi, leagueReference: string): Promise<SleeperLeague> {
  const leagueId = extractLeagueId(leagueReference);
  if (!leagueId) throw createPlatformError('sleeper', 'platform_not_found');
  return findNewestSeason(api, await api.getLeague(leagueId));
}

export async function findLeaguesByQuery(api: SleeperApi, query: string): Promise<SleeperLeague[]> {
  const leagueId = extractLeagueId(query);
  const league = leagueId ? await api.findLeague(leagueId) : null;
  if (league) return [await findNewestSeason(api, league)];

  // A username can consist of digits, so an unknown league id is also tried as one.
  const username = /^@?\s*(\w+)$/.exec(query)?.[1]?.toLowerCase();
  const account = username ? await api.findObject(`/user/${username}`, accountSchema) : null;
  if (account) return listAccountLeagues(api, account.user_id);

  if (leagueId) throw createPlatformError('sleeper', 'platform_not_found');
  if (query.includes('/')) {
    throw new PlatformError(
      'platform_not_found',
      'That link has no league ID in it. Enter your Sleeper username instead.',
    );
  }
  throw new PlatformError('platform_not_found', 'Sleeper has no user with that username.');
}

/** Includes last season's leagues that have not been renewed yet, and those renewed before Sleeper's new year. */
async function listAccountLeagues(api: SleeperApi, userId: string): Promise<SleeperLeague[]> {
  const state = await api.findObject('/state/nfl', stateSchema);
  if (!state) throw createPlatformError('sleeper', 'platform_malformed_response', '/state/nfl: not found');

  const years = [state.season + 1, state.season, state.season - 1];
  const leaguesByYear = await Promise.all(
    years.map(year => api.fetchList(`/user/${userId}/leagues/nfl/${year}`, leagueSchema)),
  );
  const leagues = leaguesByYear.flat();
  return leagues.filter(league => !leagues.some(other => other.previous_league_id === league.league_id));
}
