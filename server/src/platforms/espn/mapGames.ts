import type { MatchupKind, MatchupResult } from '@rafters/contracts/matchups';
import { compact, minBy, round, sum, sumBy } from 'es-toolkit';
import { selectPlayedWeeks, type SeasonCalendar } from '../seasonCalendar';
import type { MatchupData, PlayoffGameData, TeamWeekData } from '../seasonData';
import { listPeriodWeeks } from './calendar';
import { mapLineup } from './mapLineups';
import type { EspnLeague, EspnMatchup, EspnMatchupSide, EspnSeason } from './responses';

const RESULTS: Record<string, MatchupResult> = { HOME: 'home', AWAY: 'away', TIE: 'tie' };

/** A row of the schedule that is not a bye. */
interface Pairing extends EspnMatchup {
  home: EspnMatchupSide;
  away: EspnMatchupSide;
  weeks: number[];
}

function mapTeamWeek(
  season: EspnSeason,
  side: EspnMatchupSide,
  week: number,
  isOneWeekMatchup: boolean,
): TeamWeekData {
  const { teamId, pointsByScoringPeriod, totalPoints } = side;
  const entries = season.lineups.find(lineup => lineup.week === week && lineup.teamId === teamId)?.entries;
  const lineup = mapLineup(season.league, entries ?? []);
  const starterPoints = sumBy(lineup, entry => (entry.isStarter ? entry.points : 0));
  const points = pointsByScoringPeriod?.[week] ?? (isOneWeekMatchup ? totalPoints : starterPoints);
  return { teamId, week, lineup, points: round(points, 2) };
}

export function mapTeamWeeks(season: EspnSeason, calendar: SeasonCalendar): TeamWeekData[] {
  const teamWeeks = season.league.schedule.flatMap(({ matchupPeriodId, home, away }) => {
    const weeks = listPeriodWeeks(season.league, matchupPeriodId);
    return weeks.flatMap(week =>
      compact([home, away]).map(side => mapTeamWeek(season, side, week, weeks.length === 1)),
    );
  });
  return selectPlayedWeeks(teamWeeks, calendar);
}

/** Two teams that meet in consecutive one-week playoff periods get totals of 0 in the first and the sum in the second. */
function isFirstLegOf(first: Pairing, second: Pairing): boolean {
  const secondTeamIds = [second.home.teamId, second.away.teamId];
  return (
    second.matchupPeriodId === first.matchupPeriodId + 1 &&
    first.winner in RESULTS &&
    [first.home, first.away].every(side => side.totalPoints === 0 && secondTeamIds.includes(side.teamId))
  );
}

/** Joins the two legs of a matchup into one pairing. */
function listPairings(league: EspnLeague): Pairing[] {
  const pairings = league.schedule.flatMap(({ home, away, ...matchup }) =>
    home && away ? { ...matchup, home, away, weeks: listPeriodWeeks(league, matchup.matchupPeriodId) } : [],
  );
  return pairings
    .filter(pairing => pairing.weeks.length > 0 && !pairings.some(other => isFirstLegOf(pairing, other)))
    .map(pairing => {
      const firstLeg = pairings.find(other => isFirstLegOf(other, pairing));
      return { ...pairing, weeks: [...(firstLeg?.weeks ?? []), ...pairing.weeks] };
    });
}

/** `totalPoints` is 0 while a matchup is being played. */
function getMatchupPoints({ totalPoints, pointsByScoringPeriod }: EspnMatchupSide): number {
  return round(totalPoints || sum(Object.values(pointsByScoringPeriod ?? {})), 2);
}

function getKind({ settings }: EspnLeague, { matchupPeriodId, playoffTierType }: Pairing): MatchupKind {
  if (matchupPeriodId <= settings.scheduleSettings.matchupPeriodCount) return 'regular';
  return playoffTierType === 'WINNERS_BRACKET' ? 'playoff' : 'consolation';
}

export function mapMatchups(league: EspnLeague, { lastFinalWeek }: SeasonCalendar): MatchupData[] {
  return listPairings(league)
    .filter(({ winner, weeks }) => winner in RESULTS || Math.max(...weeks) > lastFinalWeek)
    .map(pairing => ({
      week: Math.min(...pairing.weeks),
      weekCount: pairing.weeks.length,
      kind: getKind(league, pairing),
      homeTeamId: pairing.home.teamId,
      awayTeamId: pairing.away.teamId,
      homePoints: getMatchupPoints(pairing.home),
      awayPoints: getMatchupPoints(pairing.away),
      result: RESULTS[pairing.winner] ?? null,
    }));
}

/** A tie goes to the better seed. */
function findAdvancingTeamId(league: EspnLeague, { winner, home, away }: Pairing): string | null {
  if (winner === 'HOME') return home.teamId;
  if (winner === 'AWAY') return away.teamId;
  if (winner !== 'TIE') return null;
  const teams = league.teams.filter(team => team.id === home.teamId || team.id === away.teamId);
  return minBy(teams, team => team.playoffSeed)?.id ?? null;
}

export function mapPlayoffGames(league: EspnLeague, { weeksTotal }: SeasonCalendar): PlayoffGameData[] {
  return listPairings(league)
    .filter(pairing => getKind(league, pairing) === 'playoff')
    .map((pairing, index) => ({
      gameNumber: index + 1,
      round: pairing.matchupPeriodId - league.settings.scheduleSettings.matchupPeriodCount,
      week: Math.min(...pairing.weeks),
      winnerRank: pairing.weeks.includes(weeksTotal) ? 1 : null,
      homeTeamId: pairing.home.teamId,
      awayTeamId: pairing.away.teamId,
      winnerTeamId: findAdvancingTeamId(league, pairing),
    }));
}
