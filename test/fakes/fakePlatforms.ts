import { startFakeEspn } from './espn/fakeEspn';
import { startFakeScoreboard } from './fakeScoreboard';
import { createNflWorld } from './generator/nflWorld';
import { startFakeMfl } from './mfl/fakeMfl';
import { startFakeSleeper } from './sleeper/fakeSleeper';

/** The fakes need no protection from load, and their failures should not slow a test down. */
export const FAKE_REQUEST_POLICY = {
  budget: { burstSize: 1_000_000, requestsPerMinute: 1_000_000 },
  pacing: undefined,
  retryDelayMs: 1,
};

export type FakePlatforms = Awaited<ReturnType<typeof startFakePlatforms>>;

/** Starts every platform's fake on loopback, in a world whose season is in progress at `now`. */
export async function startFakePlatforms(now: Date) {
  const world = createNflWorld(now);
  const scoreboard = await startFakeScoreboard(world);
  const servers = {
    scoreboard,
    sleeper: await startFakeSleeper(world),
    espn: await startFakeEspn(world, scoreboard.scheduleRoutes),
    mfl: await startFakeMfl(world),
  };

  return {
    world,
    ...servers,
    /** Points every platform origin of the server's configuration at loopback. */
    environment: {
      SLEEPER_BASE_URL: servers.sleeper.url,
      ESPN_BASE_URL: servers.espn.url,
      ESPN_FAN_BASE_URL: servers.espn.url,
      ESPN_SCOREBOARD_BASE_URL: servers.scoreboard.url,
      MFL_BASE_URL: servers.mfl.url,
    },
    resetBehavior: () => Object.values(servers).forEach(server => server.resetBehavior()),
    stop: () => Promise.all(Object.values(servers).map(server => server.stop())),
  };
}
