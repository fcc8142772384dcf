import type { BrokenRecord } from '@rafters/contracts/autoPosts';
import { sortBy } from 'es-toolkit';
import type { Context } from '../../context';
import type { LeagueChange } from '../../feature';
import { listWeekMatchups } from '../matchups/queries';
import {
  insertAutoPost,
  listNewFinalWeeks,
  listTeamWeeks,
  listUnpostedTrades,
  updateAutoPost,
  upsertBaseline,
  type AutoPost,
  type FinalWeek,
} from './autoPostQueries';
import { announcePost } from './feedEvents';
import { getPost } from './postQueries';
import { calculateWeekAwards } from './weekAwards';

/** Announces an event once. Later calls only update the post's `details`, as after a stat correction. */
async function publishAutoPost(context: Context, leagueId: string, autoPost: AutoPost): Promise<void> {
  const postId = await insertAutoPost(context.pool, leagueId, autoPost, context.clock.getNow());
  if (postId) await announcePost(context, leagueId, await getPost(context, leagueId, postId));
  else await updateAutoPost(context.pool, leagueId, autoPost);
}

async function postWeekResults(context: Context, leagueId: string, finalWeek: FinalWeek): Promise<void> {
  const { seasonId, year, week } = finalWeek;
  const [teamWeeks, matchups] = await Promise.all([
    listTeamWeeks(context.pool, finalWeek),
    listWeekMatchups(context.pool, seasonId, week),
  ]);
  const awards = calculateWeekAwards({ ...finalWeek, teamWeeks, matchups });
  if (!awards) return;
  await publishAutoPost(context, leagueId, {
    kind: 'week',
    eventKey: `${year}:${week}`,
    details: { year, week, ...awards },
  });
}

/** Posts the welcome on the first import, and after it each new trade and final week, in the order they happened. */
export async function postNewEvents(
  context: Context,
  { leagueId, changedSeasonIds, isFirstImport }: LeagueChange,
): Promise<void> {
  const { pool, clock } = context;
  if (isFirstImport) {
    await upsertBaseline(pool, leagueId, clock.getNow());
    await publishAutoPost(context, leagueId, { kind: 'welcome', eventKey: leagueId });
    return;
  }

  const trades = await listUnpostedTrades(pool, leagueId);
  const finalWeeks = await listNewFinalWeeks(pool, leagueId, changedSeasonIds);
  // The sort is stable, so a week's trades come before its results.
  for (const event of sortBy([...trades, ...finalWeeks], ['year', 'week'])) {
    if ('seasonId' in event) await postWeekResults(context, leagueId, event);
    else await publishAutoPost(context, leagueId, { kind: 'trade', eventKey: event.id, tradeId: event.id });
  }
}

/** Posts `record` once for each `eventKey`. The caller decides whether the record is new. */
export function postBrokenRecord(
  context: Context,
  leagueId: string,
  eventKey: string,
  record: BrokenRecord,
): Promise<void> {
  return publishAutoPost(context, leagueId, { kind: 'record', eventKey, details: record });
}
