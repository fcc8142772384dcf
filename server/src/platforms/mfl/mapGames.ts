import type { MatchupKind, MatchupResult } from '@rafters/contracts/matchups';
import { sortBy, uniqBy } from 'es-toolkit';
import { getResultByPoints } from '../matchupResult';
import { selectPlayedWeeks, type SeasonCalendar } from '../seasonCalendar';
import type { LineupEntryData, MatchupData, PlayoffGameData, TeamWeekData } from '../seasonData';
import { isPlayerId, isTeamId } from './ids';
import type { MflFranchiseResult, MflSeason } from './responses';

const LEAGUE_AVERAGE_ID = 'AVG';

/** By the home team's `result`. */
const RESULTS: Record<string, MatchupResult> = { W: 'home', L: 'away', T: 'tie' };

function mapLineup(franchise: MflFranchiseResult): LineupEntryData[] {
  return franchise.player
    .filter(player => isPlayerId(player.id))
    .map(({ id, score, status }) => ({
      playerId: id,
      points: score ?? 0,
      isStarter: status === 'starter',
      slotIndex: null,
    }));
}

/** A doubleheader repeats a team's lineup in two matchups, and its points count once. */
export function mapTeamWeeks({ league, results }: MflSeason, calendar: SeasonCalendar): TeamWeekData[] {
  const teamWeeks = results.flatMap(({ week, matchup: matchups, franchise: unpairedFranchises }) => {
    const franchises = [...matchups.flatMap(matchup => matchup.franchise), ...unpairedFranchises];
    return uniqBy(franchises, franchise => franchise.id)
      .filter(franchise => isTeamId(league, franchise.id))
      .map(franchise => ({
        teamId: franchise.id,
        week,
        points: franchise.score ?? 0,
        lineup: mapLineup(franchise),
      }));
  });
  return selectPlayedWeeks(teamWeeks, calendar);
}

export function hasAverageOpponent({ results }: MflSeason): boolean {
  return results.some(week =>
    week.matchup.some(matchup => matchup.franchise.some(({ id }) => id === LEAGUE_AVERAGE_ID)),
  );
}

export function mapMatchups(
  season: MflSeason,
  calendar: SeasonCalendar,
  playoffGames: PlayoffGameData[],
): MatchupData[] {
  function getKind(week: number, teamIds: (string | null)[]): MatchupKind {
    const isPlayoffGame = playoffGames.some(
      game => game.week === week && teamIds.includes(game.homeTeamId) && teamIds.includes(game.awayTeamId),
    );
    if (isPlayoffGame) return 'playoff';
    return week <= calendar.lastRegularWeek ? 'regular' : 'consolation';
  }

  function mapMatchup(week: number, franchises: MflFranchiseResult[]): MatchupData[] {
    const teams = franchises.filter(franchise => isTeamId(season.league, franchise.id));
    const [home, away] = sortBy(teams, [team => team.isHome !== '1', 'id']);
    if (!home || !away) return [];
    const [homePoints, awayPoints] = [home.score ?? 0, away.score ?? 0];
    const isFinal = week <= calendar.lastFinalWeek;
    if (isFinal && homePoints === 0 && awayPoints === 0) return [];
    // An unplayed matchup has the result "T".
    const result = isFinal ? (RESULTS[home.result] ?? getResultByPoints(homePoints, awayPoints)) : null;
    const kind = getKind(week, [home.id, away.id]);
    return [
      { week, weekCount: 1, kind, homeTeamId: home.id, awayTeamId: away.id, homePoints, awayPoints, result },
    ];
  }

  const matchups = [...season.results, ...season.schedule]
    .filter(({ week }) => week <= calendar.weeksTotal)
    .flatMap(({ week, matchup }) => matchup.flatMap(({ franchise }) => mapMatchup(week, franchise)));
  return uniqBy(matchups, ({ week, homeTeamId, awayTeamId }) => `${week}:${homeTeamId}:${awayTeamId}`);
}
