import type { NflDataSource } from '../nflDataSource';
import type { PlatformClient } from '../platformClient';
import { fetchCurrentWeek, fetchSeasonProjections, fetchWeekProjections, fetchWeekStats } from './nflStats';
import { fetchCataloguePlayers } from './playerCatalogue';

export function createSleeperNflData(client: PlatformClient): NflDataSource {
  return {
    platform: 'sleeper',
    fetchPlayers: signal => fetchCataloguePlayers(client, signal),
    fetchCurrentWeek: signal => fetchCurrentWeek(client, signal),
    fetchWeekStats: (week, signal) => fetchWeekStats(client, week, signal),
    fetchWeekProjections: (week, signal) => fetchWeekProjections(client, week, signal),
    fetchSeasonProjections: (year, signal) => fetchSeasonProjections(client, year, signal),
  };
}
