import type { FakePlatforms } from '../../test/fakes/fakePlatforms';
import {
  generateLeague,
  type GeneratedLeague,
  type LeagueOptions,
} from '../../test/fakes/generator/generateLeague';
import { TEAM_NAMES } from '../../test/fakes/generator/names';

/** Something to type into Link league. */
export interface LinkHint {
  label: string;
  value: string;
}

export type DemoSources = ReturnType<typeof addDemoSources>;

/** Serves leagues to link from ESPN and MyFantasyLeague, and the years that Sunday Syndicate played on ESPN. */
function addOtherPlatformLeagues({ world, espn, mfl }: FakePlatforms, dynasty: GeneratedLeague) {
  const generateSource = (options: LeagueOptions) =>
    generateLeague(world, { format: 'redraft', teamCount: 10, teamNames: TEAM_NAMES.slice(16), ...options });
  const lastEspnYear = dynasty.seasons[0].year - 1;
  return {
    publicEspn: espn.addLeague(generateSource({ seed: 31, name: 'Tailgate Club', seasonCount: 1 })),
    privateEspn: espn.addLeague(generateSource({ seed: 32, name: 'College Crew', seasonCount: 4 }), {
      isPrivate: true,
    }),
    earlierEspn: espn.addLeague(
      generateLeague(world, {
        seed: dynasty.seed,
        format: 'redraft',
        seasonCount: 3,
        lastYear: lastEspnYear,
      }),
    ),
    publicMfl: mfl.addLeague(
      generateSource({ seed: 41, name: 'Lakeside Keepers', format: 'keeper', seasonCount: 2 }),
    ),
    privateMfl: mfl.addLeague(
      generateSource({ seed: 42, name: 'The Old Guard', format: 'dynasty', seasonCount: 5 }),
      { isPrivate: true },
    ),
  };
}

/** Serves the demo leagues from the fake platforms. */
export function addDemoSources(platforms: FakePlatforms) {
  const { world, sleeper } = platforms;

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
  const others = addOtherPlatformLeagues(platforms, dynasty.source);
  const linkHints: LinkHint[] = [
    { label: 'Sleeper username', value: unlinked.username },
    { label: 'ESPN public league ID', value: others.publicEspn.externalLeagueId },
    { label: 'ESPN espn_s2', value: others.privateEspn.signInFields.espnS2 },
    { label: 'ESPN SWID', value: others.privateEspn.signInFields.swid },
    {
      label: "Sunday Syndicate's earlier seasons, ESPN league ID",
      value: others.earlierEspn.externalLeagueId,
    },
    { label: 'MyFantasyLeague league ID', value: others.publicMfl.externalLeagueId },
    { label: 'MyFantasyLeague username', value: others.privateMfl.signInFields.username },
    { label: 'MyFantasyLeague password', value: others.privateMfl.signInFields.password },
  ];
  return { dynasty, redraft, unlinked, ...others, linkHints };
}
