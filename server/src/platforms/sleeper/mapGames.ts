import type { MatchupResult } from '@rafters/contracts/matchups';
import { compact, groupBy, round, sortBy, sumBy, union } from 'es-toolkit';
import { getResultByPoints } from '../matchupResult';
import type { LineupEntryData, MatchupData, PlayoffGameData, TeamWeekData } from '../seasonData';
import type { SeasonCalendar } from './calendar';
import type { SleeperBracketGame, SleeperMatchupEntry, SleeperSeason } from './responses';

const EMPTY_SLOT = '0';

/** By the two teams' letters in `metadata.record`, home first. */
const RESULTS_BY_LETTERS: Record<string, MatchupResult> = { WL: 'home', LW: 'away', TT: 'tie' };

function getPoints(entry: SleeperMatchupEntry): number {
  return round(entry.custom_points ?? entry.points, 2);
}

function mapLineup(entry: SleeperMatchupEntry): LineupEntryData[] {
  const playerIds = union(compact(entry.starters), entry.players ?? Object.keys(entry.players_points));
  return playerIds
    .filter(playerId => playerId !== EMPTY_SLOT)
    .map(playerId => {
      const slotIndex = entry.starters.indexOf(playerId);
      const isStarter = slotIndex >= 0;
      return {
        playerId,
        points: round(entry.players_points[playerId] ?? 0, 2),
        isStarter,
        slotIndex: isStarter ? slotIndex : null,
      };
    });
}

/** Later weeks repeat today's roster with 0 points, and a week before a late start has no points at all. */
export function mapTeamWeeks(season: SleeperSeason, calendar: SeasonCalendar): TeamWeekData[] {
  const currentWeek = calendar.status === 'in_season' ? calendar.lastFinalWeek + 1 : null;
  const scoredWeeks = listScoredWeeks(season);
  return season.matchupEntries
    .filter(({ week }) => week === currentWeek || (week <= calendar.lastFinalWeek && scoredWeeks.has(week)))
    .map(entry => ({
      teamId: entry.roster_id,
      week: entry.week,
      points: getPoints(entry),
      lineup: mapLineup(entry),
    }));
}

function listScoredWeeks(season: SleeperSeason): Set<number> {
  return new Set(season.matchupEntries.filter(entry => getPoints(entry) !== 0).map(entry => entry.week));
}

/** Old matchups can lack a starter's points, so the results in `metadata.record` come before the points. */
function findOfficialResult(
  season: SleeperSeason,
  calendar: SeasonCalendar,
  week: number,
  teamIds: string[],
): MatchupResult | undefined {
  const resultsPerWeek = season.league.settings.league_average_match === 1 ? 2 : 1;
  const expectedLength = Math.min(calendar.lastFinalWeek, calendar.lastRegularWeek) * resultsPerWeek;
  const letters = teamIds.map(teamId => {
    const record = season.rosters.find(roster => roster.roster_id === teamId)?.metadata?.record;
    return record?.length === expectedLength ? record.charAt((week - 1) * resultsPerWeek) : '';
  });
  return RESULTS_BY_LETTERS[letters.join('')];
}

function mapRegularSeasonMatchups(season: SleeperSeason, calendar: SeasonCalendar): MatchupData[] {
  const scoredWeeks = listScoredWeeks(season);
  const pairedEntries = season.matchupEntries.filter(
    ({ week, matchup_id }) =>
      matchup_id &&
      week <= calendar.lastRegularWeek &&
      (week > calendar.lastFinalWeek || scoredWeeks.has(week)),
  );

  return Object.values(groupBy(pairedEntries, entry => `${entry.week}:${entry.matchup_id}`)).flatMap(
    entries => {
      const [home, away] = sortBy(entries, [entry => Number(entry.roster_id)]);
      if (!home || !away) return [];
      const { week } = home;
      const [homePoints, awayPoints] = [getPoints(home), getPoints(away)];
      const result =
        findOfficialResult(season, calendar, week, [home.roster_id, away.roster_id]) ??
        getResultByPoints(homePoints, awayPoints);
      return {
        week,
        weekCount: 1,
        kind: 'regular',
        homeTeamId: home.roster_id,
        awayTeamId: away.roster_id,
        homePoints,
        awayPoints,
        result: week <= calendar.lastFinalWeek ? result : null,
      };
    },
  );
}

function mapBracketMatchup(
  season: SleeperSeason,
  calendar: SeasonCalendar,
  game: SleeperBracketGame,
): MatchupData[] {
  const { homeTeamId, awayTeamId } = game;
  const playoffRound = calendar.playoffRounds[game.round - 1];
  if (!homeTeamId || !awayTeamId || !playoffRound) return [];

  const { week, weekCount } = playoffRound;
  const lastWeek = week + weekCount - 1;
  const entries = season.matchupEntries.filter(entry => entry.week >= week && entry.week <= lastWeek);
  const isFinal = lastWeek <= calendar.lastFinalWeek;
  if (isFinal && new Set(entries.map(entry => entry.week)).size < weekCount) return [];

  const sumPoints = (teamId: string): number =>
    round(
      sumBy(
        entries.filter(entry => entry.roster_id === teamId),
        getPoints,
      ),
      2,
    );
  const [homePoints, awayPoints] = [sumPoints(homeTeamId), sumPoints(awayTeamId)];
  // The losers bracket can advance the lower scorer, so only the winners bracket names the winner of a game.
  const isWinnersBracket = season.winnersBracket.includes(game);
  const bracketResult = game.winnerTeamId === homeTeamId ? 'home' : 'away';
  const result =
    isWinnersBracket && game.winnerTeamId ? bracketResult : getResultByPoints(homePoints, awayPoints);
  const kind = isWinnersBracket && (game.winnerRank ?? 1) === 1 ? 'playoff' : 'consolation';
  return [
    {
      week,
      weekCount,
      kind,
      homeTeamId,
      awayTeamId,
      homePoints,
      awayPoints,
      result: isFinal ? result : null,
    },
  ];
}

export function mapMatchups(season: SleeperSeason, calendar: SeasonCalendar): MatchupData[] {
  const bracketGames = [...season.winnersBracket, ...season.losersBracket];
  return [
    ...mapRegularSeasonMatchups(season, calendar),
    ...bracketGames.flatMap(game => mapBracketMatchup(season, calendar, game)),
  ];
}

export function mapPlayoffGames(season: SleeperSeason, calendar: SeasonCalendar): PlayoffGameData[] {
  return season.winnersBracket.flatMap(({ loserTeamId, ...game }) => {
    const playoffRound = calendar.playoffRounds[game.round - 1];
    return playoffRound ? { ...game, week: playoffRound.week } : [];
  });
}
