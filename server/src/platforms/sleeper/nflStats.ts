import { getNflWeekCount } from '@rafters/contracts/football';
import { yearSchema } from '@rafters/contracts/http';
import { mapValues, pickBy, round } from 'es-toolkit';
import { z } from 'zod';
import type { Market, NflWeek, SeasonProjections, StatLine, StatLines } from '../nflDataSource';
import type { PlatformClient } from '../platformClient';

const DRAFT_POSITION_FIELDS: Record<Market, string> = {
  redraft: 'adp_half_ppr',
  redraft_superflex: 'adp_2qb',
  dynasty: 'adp_dynasty_half_ppr',
  dynasty_superflex: 'adp_dynasty_2qb',
};
const UNDRAFTED_POSITION = 999;
/** Ranks, snap counts, rates and default-scoring totals. No league scores them, and they are most of a response. */
const UNSCORED_STAT_PATTERN =
  /^(adp_|pos_|rank_|fan_pts_|pts_(std|ppr|half_ppr|idp)$|(gp|gs|gms_active)$)|_(snp|lng|pct|rtg|yp[acrt])$/;

const stateSchema = z.object({ season: yearSchema, season_type: z.string(), week: z.int().min(0).max(30) });
const statsSchema = z.record(z.string(), z.number().catch(0));
const weekStatsSchema = z.record(z.string(), statsSchema);
const projectionsSchema = z.array(
  z.object({ player_id: z.string(), stats: statsSchema, last_modified: z.int().nullish() }),
);

type StatRow = z.infer<typeof projectionsSchema>[number];

function toStatLines(rows: StatRow[]): StatLines | null {
  if (rows.length === 0) return null;
  const isScorable = ([name, amount]: [string, number]): boolean =>
    amount !== 0 && !UNSCORED_STAT_PATTERN.test(name);
  return Object.fromEntries(
    rows.map(row => [row.player_id, Object.fromEntries(Object.entries(row.stats).filter(isScorable))]),
  );
}

/** Most projection rows hold only draft positions. */
function hasProjectedPoints({ stats }: StatRow): boolean {
  return Boolean(stats.pts_ppr);
}

function getDraftPositions(stats: StatLine): Partial<Record<Market, number>> {
  const positions = mapValues(DRAFT_POSITION_FIELDS, field => stats[field] ?? UNDRAFTED_POSITION);
  return pickBy(positions, position => position > 0 && position < UNDRAFTED_POSITION);
}

async function fetchProjectionRows(
  client: PlatformClient,
  path: string,
  signal: AbortSignal,
): Promise<StatRow[]> {
  const params = { season_type: 'regular', position: ['QB', 'RB', 'WR', 'TE', 'K', 'DEF'] };
  const url = `/projections/nfl/${path}`;
  return (await client.fetchJson({ url, params, signal }, projectionsSchema)) ?? [];
}

export async function fetchCurrentWeek(client: PlatformClient, signal: AbortSignal): Promise<NflWeek | null> {
  const state = await client.fetchJson({ url: '/v1/state/nfl', signal }, stateSchema);
  if (!state) return null;
  const year = state.season;
  if (state.season_type === 'post') return { year, week: getNflWeekCount(year) + 1 };
  return { year, week: state.season_type === 'regular' ? state.week : 0 };
}

export async function fetchWeekStats(
  client: PlatformClient,
  { year, week }: NflWeek,
  signal: AbortSignal,
): Promise<StatLines | null> {
  const url = `/v1/stats/nfl/regular/${year}/${week}`;
  const statsById = (await client.fetchJson({ url, signal }, weekStatsSchema)) ?? {};
  const rows = Object.entries(statsById).map(([id, stats]) => ({ player_id: id, stats }));
  // Inactive players have a row without `gp` (games played).
  return toStatLines(rows.filter(row => row.stats.gp));
}

export async function fetchWeekProjections(
  client: PlatformClient,
  { year, week }: NflWeek,
  signal: AbortSignal,
): Promise<StatLines | null> {
  const rows = await fetchProjectionRows(client, `${year}/${week}`, signal);
  return toStatLines(rows.filter(hasProjectedPoints));
}

export async function fetchSeasonProjections(
  client: PlatformClient,
  year: number,
  signal: AbortSignal,
): Promise<SeasonProjections | null> {
  const rows = await fetchProjectionRows(client, String(year), signal);
  const seasonTotals = toStatLines(rows.filter(hasProjectedPoints));
  const modificationTimes = rows.flatMap(row => row.last_modified ?? []);
  if (!seasonTotals || modificationTimes.length === 0) return null;

  // The response's own `gp` includes the bye week.
  const gameCount = getNflWeekCount(year) - 1;
  return {
    statLines: mapValues(seasonTotals, totals => mapValues(totals, total => round(total / gameCount, 3))),
    draftPositions: Object.fromEntries(rows.map(row => [row.player_id, getDraftPositions(row.stats)])),
    modifiedAt: new Date(Math.max(...modificationTimes)).toISOString(),
  };
}
