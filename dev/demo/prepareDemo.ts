import { CURRENT_WEEK } from '../../test/fakes/generator/nflCalendar';
import type { DevelopmentServer } from '../developmentServer';
import { importDemoLeagues, type DemoLeagues } from './demoLeagues';
import { addDemoSources, type DemoSources } from './demoSources';
import { createGameControls } from './gameControls';
import { seedChat } from './seedChat';
import { seedFeed } from './seedFeed';
import { seedPickem } from './seedPickem';
import { seedVault } from './seedVault';

/** Each feature adds its content once, in this order, after the demo leagues are imported. */
const CONTENT_SEEDERS: ((leagues: DemoLeagues) => Promise<void>)[] = [
  seedVault,
  seedFeed,
  seedChat,
  seedPickem,
];

/** A button on the preview page. `run` resolves with a sentence that says what happened. */
export interface DemoControl {
  label: string;
  run(): Promise<string>;
}

export type Demo = Awaited<ReturnType<typeof prepareDemo>>;

/** The fake calendar keeps `CURRENT_WEEK` ahead of today, so leagues from before the last kickoff have outdated dates. */
async function deleteOutdatedLeagues(
  { context, platforms }: DevelopmentServer,
  { dynasty, redraft }: DemoSources,
) {
  const { world } = platforms;
  const names = [dynasty, redraft].map(({ source }) => source.seasons[0].leagueName);
  const lastKickoff = world.getFirstKickoff(world.currentYear, CURRENT_WEEK - 1);
  await context.pool.query('DELETE FROM leagues WHERE name = ANY($1) AND created_at < $2', [
    names,
    lastKickoff,
  ]);
  const { rowCount } = await context.pool.query('SELECT FROM leagues WHERE name = ANY($1)', [names]);
  return { remainingCount: rowCount };
}

/** Serves the demo leagues from the fakes, and imports them unless the database has them. */
export async function prepareDemo(server: DevelopmentServer) {
  const sources = addDemoSources(server.platforms);
  const { remainingCount } = await deleteOutdatedLeagues(server, sources);
  let leagues: DemoLeagues | undefined;
  if (remainingCount === 0) {
    leagues = await importDemoLeagues(server, sources);
    for (const seedContent of CONTENT_SEEDERS) await seedContent(leagues);
  }
  const controls = createGameControls(server, sources);
  return { sources, leagues, controls, linkHints: sources.linkHints };
}
