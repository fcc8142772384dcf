import { getNflWeekCount } from '@rafters/contracts/football';
import type { LeagueFormat } from '@rafters/contracts/linking';
import { range } from 'es-toolkit';
import type { SeasonData, TeamData } from '../../../server/src/platforms/seasonData';
import { FIRST_NAMES, TEAM_NAMES } from './names';
import type { NflWorld } from './nflWorld';
import { createRandom } from './random';
import { simulateRookieDraft, simulateSnakeDraft } from './simulateDraft';
import {
  listTeamIdsByStanding,
  simulateLineups,
  simulatePlayoffs,
  simulateRegularWeek,
} from './simulateGames';
import { simulateTrade, simulateWaivers } from './simulateTransactions';
import { createWorthFunction, HALF_PPR_SCORING, ROSTER_SLOTS, type Simulation } from './simulation';

const TRADE_DEADLINE_WEEK = 12;

export interface LeagueOptions {
  /** An integer from 1 to 999,999. It also determines the league's ids. */
  seed: number;
  name?: string;
  format?: LeagueFormat;
  /** An even number from 4 to 32. */
  teamCount?: number;
  teamNames?: string[];
  seasonCount?: number;
  /** The default is the world's current year. */
  lastYear?: number;
  /** The last final week of the newest season. The default follows the world's calendar. Raising it keeps earlier weeks. */
  lastFinalWeek?: number;
}

export interface GeneratedSeason extends SeasonData {
  year: number;
}

/** A league in the neutral model, with Sleeper's player ids. Fakes read it on each request, so a test can edit it. */
export interface GeneratedLeague {
  seed: number;
  /** Oldest first. */
  seasons: GeneratedSeason[];
}

function createTeam({ seed, teamNames }: Required<LeagueOptions>, index: number): TeamData {
  const username = FIRST_NAMES[(seed + index * 7) % FIRST_NAMES.length].toLowerCase().replace(/[^a-z]/g, '');
  return {
    id: String(index + 1),
    name: teamNames[index],
    avatarUrl: null,
    owner: { id: String(seed * 100 + index), name: `${username}${seed}` },
    division: null,
    record: { wins: 0, losses: 0, ties: 0, pointsFor: 0, pointsAgainst: 0 },
    finalRank: null,
    playerIds: [],
  };
}

function createUnplayedSeason(options: Required<LeagueOptions>, year: number): GeneratedSeason {
  const weeksTotal = getNflWeekCount(year) - 1;
  const lastFinalWeek = Math.min(year === options.lastYear ? options.lastFinalWeek : weeksTotal, weeksTotal);
  const playoffTeamCount = options.teamCount >= 8 ? 6 : 4;
  return {
    year,
    weeksTotal,
    lastFinalWeek,
    playoffTeamCount,
    leagueName: options.name,
    leagueAvatarUrl: null,
    status: lastFinalWeek === weeksTotal ? 'complete' : 'in_season',
    format: options.format,
    coverage: 'full',
    needsRefetch: false,
    scoring: { ...HALF_PPR_SCORING },
    rosterSlots: [...ROSTER_SLOTS],
    lastRegularWeek: weeksTotal - (playoffTeamCount === 6 ? 3 : 2),
    hasMedianGames: false,
    isBestBall: false,
    championTeamId: null,
    runnerUpTeamId: null,
    teams: range(options.teamCount).map(index => createTeam(options, index)),
    teamWeeks: [],
    matchups: [],
    playoffGames: [],
    transactions: [],
    draftPicks: [],
    players: [],
  };
}

function simulateWeeks(simulation: Simulation) {
  const { season, random, rosters } = simulation;
  for (const week of range(1, season.weeksTotal + 1)) {
    if (week <= Math.min(season.lastFinalWeek, TRADE_DEADLINE_WEEK)) {
      range(random.drawCount(1.4)).forEach(() => simulateTrade(simulation, week));
    }
    if (week > 1 && week <= season.lastFinalWeek) simulateWaivers(simulation, week);
    if (week <= season.lastFinalWeek + 1) simulateLineups(simulation, week);
    if (week <= season.lastRegularWeek) simulateRegularWeek(simulation, week);
  }
  if (season.status === 'complete') simulatePlayoffs(simulation);
  for (const team of season.teams) team.playerIds = rosters[team.id].map(player => player.id);
}

/** Simulates drafts, trades, waivers and games. The same `world` year and options give the same league. */
export function generateLeague(world: NflWorld, givenOptions: LeagueOptions): GeneratedLeague {
  const lastYear = givenOptions.lastYear ?? world.currentYear;
  const options: Required<LeagueOptions> = {
    name: 'Sunday Syndicate',
    format: 'dynasty',
    teamCount: 12,
    teamNames: TEAM_NAMES,
    seasonCount: 1,
    lastYear,
    lastFinalWeek: world.getLastFinalWeek(lastYear),
    ...givenOptions,
  };
  const isDynasty = options.format === 'dynasty';
  const seasons: GeneratedSeason[] = [];
  let previous: Simulation | undefined;

  for (const year of range(lastYear - options.seasonCount + 1, lastYear + 1)) {
    const season = createUnplayedSeason(options, year);
    const getKeptPlayers = (teamId: string) =>
      isDynasty && previous ? previous.rosters[teamId].filter(player => player.lastYear >= year) : [];
    const simulation: Simulation = {
      world,
      year,
      season,
      random: createRandom('league', options.seed, year),
      rosterSize: Math.min(isDynasty ? 18 : 15, Math.floor(420 / options.teamCount)),
      rosters: Object.fromEntries(season.teams.map(team => [team.id, getKeptPlayers(team.id)])),
      tradedPicks: previous?.tradedPicks ?? [],
      getWorth: createWorthFunction(world, year, isDynasty),
    };
    if (isDynasty && previous)
      simulateRookieDraft(simulation, listTeamIdsByStanding(previous.season.teams).toReversed());
    else simulateSnakeDraft(simulation);
    simulateWeeks(simulation);
    seasons.push(season);
    previous = simulation;
  }
  return { seed: options.seed, seasons };
}
