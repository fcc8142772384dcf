import type { SeasonCoverage } from '@rafters/contracts/leagues';
import type { LeagueFormat, PlatformLeague } from '@rafters/contracts/linking';
import { sumBy, uniqBy } from 'es-toolkit';
import { getFinalists } from '../finalists';
import type { PlayerDescription, SeasonData, TransactionData } from '../seasonData';
import { FIRST_DETAILED_YEAR } from './api';
import { getSeasonCalendar } from './calendar';
import { NFL_TEAMS_BY_ID, POSITIONS_BY_ID } from './idTables';
import { mapMatchups, mapPlayoffGames, mapTeamWeeks } from './mapGames';
import { mapRosterSlots } from './mapLineups';
import { mapScoring } from './mapScoring';
import { mapTeams } from './mapTeams';
import { mapDraftPicks, mapTransactions } from './mapTransactions';
import type { EspnLeagueSettings, EspnPlayer, EspnSeason } from './responses';

/** ESPN has no dynasty setting. A league that keeps more than a starting lineup plays like one. */
function getFormat(league: EspnLeagueSettings): LeagueFormat {
  const { keeperCount } = league.settings.draftSettings;
  if (keeperCount === 0) return 'redraft';
  return keeperCount > mapRosterSlots(league).length ? 'dynasty' : 'keeper';
}

export function mapPlatformLeague(
  leagueId: string,
  year: number,
  league: EspnLeagueSettings,
): PlatformLeague {
  const { name, size } = league.settings;
  return {
    externalLeagueId: leagueId,
    name,
    avatarUrl: null,
    year,
    teamCount: size,
    format: getFormat(league),
  };
}

export function mapPlayer(player: EspnPlayer, year: number): PlayerDescription {
  return {
    id: player.id,
    name: player.fullName,
    position: POSITIONS_BY_ID[player.defaultPositionId] ?? null,
    nflTeam: NFL_TEAMS_BY_ID[player.proTeamId] ?? null,
    year,
    birthDate: null,
    listedIds: { espn: player.id },
  };
}

function getCoverage(season: EspnSeason, transactions: TransactionData[]): SeasonCoverage {
  if (season.year < FIRST_DETAILED_YEAR) return 'scores_only';
  // Both teams count each trade.
  const expectedTradeCount = Math.floor(
    sumBy(season.league.teams, team => team.transactionCounter?.trades ?? 0) / 2,
  );
  const tradeCount = transactions.filter(transaction => transaction.type === 'trade').length;
  const lacksTrades = season.hasAllWeeks && tradeCount < expectedTradeCount;
  return season.hasFailedRequest || lacksTrades ? 'partial' : 'full';
}

export function mapSeason(season: EspnSeason): SeasonData {
  const { league, year } = season;
  const { name, scoringSettings, scheduleSettings } = league.settings;
  const calendar = getSeasonCalendar(league);
  const teams = mapTeams(league);
  const playoffGames = mapPlayoffGames(league, calendar);
  const finalists = getFinalists(playoffGames);
  const transactions = mapTransactions(season);
  const coverage = getCoverage(season, transactions);
  const namedPlayers = season.players.filter(player => player.fullName !== '');

  return {
    ...calendar,
    leagueName: name,
    leagueAvatarUrl: null,
    format: getFormat(league),
    coverage,
    // A download of only the latest weeks cannot tell whether a gap remains.
    needsRefetch: season.hasTransientFailure || (coverage === 'partial' && calendar.status === 'in_season'),
    scoring: mapScoring(scoringSettings.scoringItems),
    rosterSlots: mapRosterSlots(league),
    playoffTeamCount: scheduleSettings.playoffTeamCount,
    hasMedianGames: scoringSettings.scoringEnhancementType === 'WIN_BONUS_TOP_HALF',
    isBestBall: false,
    championTeamId: teams.find(team => team.finalRank === 1)?.id ?? finalists.championTeamId,
    runnerUpTeamId: teams.find(team => team.finalRank === 2)?.id ?? finalists.runnerUpTeamId,
    teams,
    teamWeeks: mapTeamWeeks(season, calendar),
    matchups: mapMatchups(league, calendar),
    playoffGames,
    transactions,
    draftPicks: mapDraftPicks(season),
    players: uniqBy(namedPlayers, player => player.id).map(player => mapPlayer(player, year)),
  };
}
