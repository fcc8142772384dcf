import type { FakePlatforms } from '../../test/fakes/fakePlatforms';
import { generateLeague, type LeagueOptions } from '../../test/fakes/generator/generateLeague';
import { TEAM_NAMES } from '../../test/fakes/generator/names';

/** Something to type into Link league. */
export interface LinkHint {
  label: string;
  value: string;
}

export type DemoSources = ReturnType<typeof addDemoSources>;

/** Serves the demo leagues from the fake platforms. */
export function addDemoSources({ world, sleeper }: FakePlatforms) {
  function addSleeperLeague(options: LeagueOptions) {
    const source = generateLeague(world, options);
    return {
      source,
      externalLeagueId: sleeper.addLeague(source),
      username: source.seasons[0].teams[0].owner!.name,
    };
  }

  const dynasty = addSleeperLeague({ seed: 22, name: 'Sunday Syndicate', seasonCount: 5 });
  const redraft = addSleeperLeague({
    seed: 21,
    name: 'The Office League',
    format: 'redraft',
    teamCount: 10,
    teamNames: TEAM_NAMES.slice(12),
    seasonCount: 3,
    lastYear: world.currentYear - 1,
  });
  const unlinked = addSleeperLeague({
    seed: 88,
    name: 'Backyard Legends',
    teamCount: 10,
    teamNames: TEAM_NAMES.slice(22),
    seasonCount: 5,
  });
  const linkHints: LinkHint[] = [{ label: 'Sleeper username', value: unlinked.username }];
  return { dynasty, redraft, unlinked, linkHints };
}
