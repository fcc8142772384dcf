import type { NflDataSource } from '../nflDataSource';
import type { PlatformClient } from '../platformClient';
import { fetchCataloguePlayers } from './playerCatalogue';

export function createSleeperNflData(client: PlatformClient): NflDataSource {
  return { platform: 'sleeper', fetchPlayers: signal => fetchCataloguePlayers(client, signal) };
}
