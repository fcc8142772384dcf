import { isPosition, type RosterSlot } from '@rafters/contracts/football';
import type { LeagueFormat, PlatformLeague } from '@rafters/contracts/linking';
import { mapValues, pickBy, round } from 'es-toolkit';
import type { SeasonData } from '../seasonData';
import { getSeasonCalendar } from './calendar';
import { mapMatchups, mapPlayoffGames, mapTeamWeeks } from './mapGames';
import { getAvatarUrl, mapTeams } from './mapTeams';
import { mapDraftPicks, mapTransactions } from './mapTransactions';
import type { SleeperLeague, SleeperSeason } from './responses';

/** By `settings.type`. Guillotine leagues (3) redraft each year. */
const FORMATS: Record<number, LeagueFormat> = { 1: 'keeper', 2: 'dynasty' };

const RESERVE_SLOT_NAMES = ['BN', 'IR', 'TAXI'];

const FLEX_SLOTS: Record<string, RosterSlot> = {
  FLEX: { name: 'FLEX', positions: ['RB', 'WR', 'TE'] },
  SUPER_FLEX: { name: 'SFLEX', positions: ['QB', 'RB', 'WR', 'TE'] },
  REC_FLEX: { name: 'W/T', positions: ['WR', 'TE'] },
  WRRB_FLEX: { name: 'W/R', positions: ['RB', 'WR'] },
  IDP_FLEX: { name: 'IDP', positions: ['DL', 'LB', 'DB'] },
};

/** Weights can carry float32 error, such as 0.03999999910593033. */
const SCORING_WEIGHT_PRECISION = 6;

function mapRosterSlots(league: SleeperLeague): RosterSlot[] {
  return league.roster_positions
    .filter(name => !RESERVE_SLOT_NAMES.includes(name))
    .map(name => FLEX_SLOTS[name] ?? { name, positions: [name].filter(isPosition) });
}

function mapScoring(league: SleeperLeague): Record<string, number> {
  const weights = mapValues(league.scoring_settings, weight => round(weight, SCORING_WEIGHT_PRECISION));
  return pickBy(weights, weight => weight !== 0) as Record<string, number>;
}

function getFormat(league: SleeperLeague): LeagueFormat {
  return FORMATS[league.settings.type] ?? 'redraft';
}

export function mapPlatformLeague(league: SleeperLeague): PlatformLeague {
  return {
    externalLeagueId: league.league_id,
    name: league.name,
    avatarUrl: getAvatarUrl(league.avatar),
    year: league.season,
    teamCount: league.total_rosters,
    format: getFormat(league),
  };
}

export function mapSeason(season: SleeperSeason): SeasonData {
  const { league } = season;
  const { name, avatarUrl } = mapPlatformLeague(league);
  const calendar = getSeasonCalendar(league);
  const finalGame = season.winnersBracket.find(game => game.winnerRank === 1);

  return {
    leagueName: name,
    leagueAvatarUrl: avatarUrl,
    format: getFormat(league),
    status: calendar.status,
    lastRegularWeek: calendar.lastRegularWeek,
    lastFinalWeek: calendar.lastFinalWeek,
    weeksTotal: calendar.weeksTotal,
    coverage: season.hasFailedRequest ? 'partial' : 'full',
    needsRefetch: season.hasFailedRequest,
    scoring: mapScoring(league),
    rosterSlots: mapRosterSlots(league),
    playoffTeamCount: calendar.playoffRounds.length > 0 ? league.settings.playoff_teams : 0,
    hasMedianGames: league.settings.league_average_match === 1,
    isBestBall: league.settings.best_ball === 1,
    championTeamId: finalGame?.winnerTeamId ?? null,
    runnerUpTeamId: finalGame?.loserTeamId ?? null,
    teams: mapTeams(season),
    teamWeeks: mapTeamWeeks(season, calendar),
    matchups: mapMatchups(season, calendar),
    playoffGames: mapPlayoffGames(season, calendar),
    transactions: mapTransactions(season.transactions),
    draftPicks: season.drafts.flatMap(draft => mapDraftPicks(draft, season.rosters)),
    // The player catalogue uses Sleeper's ids.
    players: [],
  };
}
