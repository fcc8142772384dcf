import type { LeagueFormat, PlatformLeague } from '@rafters/contracts/linking';
import { getFinalists } from '../finalists';
import type { SeasonData } from '../seasonData';
import { getSeasonCalendar } from './calendar';
import type { LeagueSeason } from './leagueLookup';
import { mapDraftPicks } from './mapDrafts';
import { hasAverageOpponent, mapMatchups, mapTeamWeeks } from './mapGames';
import { countPlayoffTeams, mapPlayoffGames } from './mapPlayoffs';
import { mapScoring } from './mapScoring';
import { mapTeams } from './mapTeams';
import { mapTransactions } from './mapTransactions';
import { mapRosterSlots } from './positions';
import type { MflLeague, MflSeason } from './responses';
import { formatSeasonKey } from './seasonKey';

/** Older seasons have no `keeperType`. A rookie draft or a taxi squad means that rosters carry over. */
function getFormat({ keeperType, draftPlayerPool, taxiSquad, maxKeepers }: MflLeague): LeagueFormat {
  if (keeperType === 'dynasty' || keeperType === 'keeper') return keeperType;
  if (draftPlayerPool === 'Rookie' || taxiSquad) return 'dynasty';
  return maxKeepers ? 'keeper' : 'redraft';
}

export function mapPlatformLeague({ league, ...key }: LeagueSeason): PlatformLeague {
  return {
    externalLeagueId: formatSeasonKey(key),
    name: league.name,
    avatarUrl: null,
    year: key.year,
    teamCount: league.franchises.franchise.length,
    format: getFormat(league),
  };
}

export function mapSeason(season: MflSeason): Omit<SeasonData, 'players' | 'coverage' | 'needsRefetch'> {
  const { league } = season;
  const calendar = getSeasonCalendar(season);
  const playoffGames = mapPlayoffGames(season);
  const activity = {
    ...calendar,
    ...getFinalists(playoffGames),
    playoffGames,
    teamWeeks: mapTeamWeeks(season, calendar),
    matchups: mapMatchups(season, calendar, playoffGames),
    transactions: mapTransactions(season),
  };

  return {
    ...activity,
    leagueName: league.name,
    leagueAvatarUrl: null,
    format: getFormat(league),
    scoring: mapScoring(season.rules),
    rosterSlots: mapRosterSlots(league),
    playoffTeamCount: countPlayoffTeams(season.brackets),
    hasMedianGames: hasAverageOpponent(season),
    isBestBall: league.bestLineup === 'Yes',
    teams: mapTeams(season, activity),
    draftPicks: mapDraftPicks(season),
  };
}
