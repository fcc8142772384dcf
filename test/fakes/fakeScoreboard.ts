import { startFakeHttpServer } from './fakeHttpServer';
import type { NflWorld } from './generator/nflWorld';

/** The origin of `ESPN_SCOREBOARD_BASE_URL`. */
export function startFakeScoreboard(_world: NflWorld) {
  return startFakeHttpServer();
}
