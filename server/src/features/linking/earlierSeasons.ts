import { MAX_SEASON_COUNT, type LinkRequest } from '@rafters/contracts/linking';
import type { Context } from '../../context';
import { ApiError } from '../../http/apiError';
import type { SeasonReference } from '../../platforms/platformAdapter';
import type { LeagueAccess } from '../leagues/access';
import { changeConnections } from './connectionChange';
import { attachSignIn } from './credentialQueries';
import { createLookupAccess } from './credentials';
import { LINK_LIMIT } from './limits';
import { insertConnection, listSeasonYears, releaseEarlierYears } from './queries';

/** `seasons` are newest first. */
async function getNewestYearBefore(
  seasons: AsyncIterable<SeasonReference>,
  oldestYear: number,
): Promise<number> {
  for await (const { year } of seasons) {
    if (year < oldestYear) return year;
  }
  throw new ApiError(422, 'no_earlier_seasons', `That league has no seasons before ${oldestYear}.`);
}

/** Connects the platform league where the league played before its oldest season, and starts the import. */
export async function addEarlierSeasons(
  context: Context,
  { leagueId, userId }: LeagueAccess,
  request: LinkRequest,
): Promise<void> {
  const { platform, signInId } = request;
  const years = await listSeasonYears(context.pool, leagueId);
  const [oldestYear] = years;
  if (oldestYear === undefined)
    throw new ApiError(409, 'not_imported', "Finish this league's own import first.");
  const seasonCount = Math.min(request.seasonCount, MAX_SEASON_COUNT - years.length);
  if (seasonCount < 1)
    throw new ApiError(409, 'season_limit', `A league's history holds up to ${MAX_SEASON_COUNT} seasons.`);

  await context.rateLimiter.countAttempt(LINK_LIMIT, userId);
  const adapter = context.adapters[platform];
  const access = await createLookupAccess(context, userId, request);
  const { externalLeagueId } = await adapter.getLeague(access, request.externalLeagueId);
  const lastYear = await getNewestYearBefore(adapter.listSeasons(access, externalLeagueId, []), oldestYear);

  await changeConnections(context, leagueId, async transaction => {
    await releaseEarlierYears(transaction, leagueId, oldestYear);
    const connectionId = await insertConnection(transaction, {
      leagueId,
      platform,
      externalLeagueId,
      isPrimary: false,
      firstYear: lastYear - seasonCount + 1,
      lastYear,
    });
    if (signInId) await attachSignIn(transaction, signInId, connectionId);
  });
}
