import type { Pool } from 'pg';
import type { Configuration } from '../../configuration';
import {
  createPlatformClient,
  type PlatformClient,
  type PlatformClientOptions,
  type RequestPolicy,
} from '../platformClient';
import type { ScheduledGame, ScoreboardGame } from './nflGame';
import { mapSeasonSchedule, seasonScheduleSchema } from './seasonSchedule';
import { mapWeekScoreboard, REGULAR_SEASON_TYPE, weekScoreboardSchema } from './weekScoreboard';

const REQUEST_POLICY: RequestPolicy = {
  budget: { burstSize: 120, requestsPerMinute: 120 },
  concurrency: 4,
  timeoutMs: 10_000,
  retryCount: 1,
  retryDelayMs: 250,
};

/** The NFL regular season. Both functions return no games for a season that is not published yet. */
export interface NflScheduleSource {
  fetchSeasonSchedule(year: number, signal: AbortSignal): Promise<ScheduledGame[]>;
  fetchWeekScoreboard(year: number, week: number, signal: AbortSignal): Promise<ScoreboardGame[]>;
}

/** ESPN's fantasy API has a whole season's kickoffs in one response, but only its scoreboard has results. */
export function createNflSchedule(
  pool: Pool,
  configuration: Configuration,
  policyOverrides: Partial<PlatformClientOptions>,
): NflScheduleSource {
  const createClient = (baseUrl: string): PlatformClient =>
    createPlatformClient(pool, {
      platform: 'espn',
      budgetName: 'nfl-schedule',
      baseUrl,
      ...REQUEST_POLICY,
      ...policyOverrides,
    });
  const fantasyClient = createClient(configuration.ESPN_BASE_URL);
  const scoreboardClient = createClient(configuration.ESPN_SCOREBOARD_BASE_URL);

  return {
    async fetchSeasonSchedule(year, signal) {
      const response = await fantasyClient.fetchJson(
        { url: `/apis/v3/games/ffl/seasons/${year}`, params: { view: 'proTeamSchedules_wl' }, signal },
        seasonScheduleSchema,
      );
      return response ? mapSeasonSchedule(year, response) : [];
    },
    async fetchWeekScoreboard(year, week, signal) {
      const response = await scoreboardClient.fetchJson(
        {
          url: '/apis/site/v2/sports/football/nfl/scoreboard',
          params: { dates: year, seasontype: REGULAR_SEASON_TYPE, week },
          signal,
        },
        weekScoreboardSchema,
      );
      return response ? mapWeekScoreboard(response) : [];
    },
  };
}
