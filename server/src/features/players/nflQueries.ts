import { queryColumn, queryOptionalRow, queryRows, type Database } from '../../database/query';
import type { NflWeek, SeasonProjections, StatLines } from '../../platforms/nflDataSource';

export function findCurrentNflWeek(database: Database): Promise<NflWeek | null> {
  return queryOptionalRow(database, 'SELECT year, week FROM nfl_state');
}

/** Returns the downloaded stats of `year`, by week. */
export async function getSeasonStatLines(database: Database, year: number): Promise<Map<number, StatLines>> {
  const rows = await queryRows<{ week: number; statLines: StatLines }>(
    database,
    `SELECT week, stat_lines FROM nfl_weekly_lines WHERE kind = 'stats' AND year = $1`,
    [year],
  );
  return new Map(rows.map(row => [row.week, row.statLines]));
}

export interface ProjectionSource {
  findWeekProjections(week: NflWeek): Promise<StatLines | null>;
  findSeasonProjections(year: number): Promise<SeasonProjections | null>;
}

export const NO_PROJECTIONS: ProjectionSource = {
  findWeekProjections: async () => null,
  findSeasonProjections: async () => null,
};

export function createStoredProjectionSource(database: Database): ProjectionSource {
  return {
    async findWeekProjections({ year, week }) {
      const [statLines] = await queryColumn<StatLines>(
        database,
        `SELECT stat_lines FROM nfl_weekly_lines WHERE kind = 'projections' AND year = $1 AND week = $2`,
        [year, week],
      );
      return statLines ?? null;
    },
    findSeasonProjections: year =>
      queryOptionalRow(
        database,
        'SELECT stat_lines, draft_positions, modified_at FROM nfl_season_projections WHERE year = $1',
        [year],
      ),
  };
}
