import { NFL_TEAMS } from '@rafters/contracts/football';
import { groupBy } from 'es-toolkit';
import type { NflGameStatus } from '../../server/src/platforms/scoreboard/nflGame';
import type { NflGame } from './generator/nflCalendar';

export interface FakeGame extends NflGame {
  status: NflGameStatus;
  /** True if `kickoffAt` is a placeholder. */
  isTimeUndecided?: boolean;
  homeScore: number;
  awayScore: number;
}

const TEAM_CODES = Object.keys(NFL_TEAMS);

const STATUS_TYPES = {
  scheduled: { name: 'STATUS_SCHEDULED', state: 'pre', completed: false },
  postponed: { name: 'STATUS_POSTPONED', state: 'post', completed: false },
  live: { name: 'STATUS_IN_PROGRESS', state: 'in', completed: false },
  final: { name: 'STATUS_FINAL', state: 'post', completed: true },
  cancelled: { name: 'STATUS_CANCELED', state: 'post', completed: false },
};

const toEspnCode = (team: string) => (team === 'WAS' ? 'WSH' : team);
const toTeamId = (team: string) => TEAM_CODES.indexOf(team) + 1;

function listTeamGames(games: FakeGame[], team: string) {
  return games.filter(game => game.homeTeam === team || game.awayTeam === team);
}

function summarizeRecord(seasonGames: FakeGame[], team: string): string {
  const signs = listTeamGames(seasonGames, team)
    .filter(game => game.status === 'final')
    .map(game => Math.sign(game.homeScore - game.awayScore) * (game.homeTeam === team ? 1 : -1));
  const [wins, losses, ties] = [1, -1, 0].map(sign => signs.filter(other => other === sign).length);
  return (ties > 0 ? [wins, losses, ties] : [wins, losses]).join('-');
}

export function toScheduleResponse(seasonGames: FakeGame[]) {
  const toProGame = (game: FakeGame) => ({
    id: Number(game.id),
    scoringPeriodId: game.week,
    date: game.kickoffAt.getTime(),
    startTimeTBD: game.isTimeUndecided ?? false,
    homeProTeamId: toTeamId(game.homeTeam),
    awayProTeamId: toTeamId(game.awayTeam),
  });
  const proTeams = TEAM_CODES.map(team => ({
    id: toTeamId(team),
    abbrev: toEspnCode(team),
    proGamesByScoringPeriod: groupBy(
      listTeamGames(seasonGames, team).map(toProGame),
      game => game.scoringPeriodId,
    ),
  }));
  return { settings: { proTeams: [{ id: 0, abbrev: 'FA' }, ...proTeams] } };
}

export function toScoreboardResponse(seasonGames: FakeGame[], year: number, week: number) {
  const toCompetitor = (homeAway: string, team: string, score: number) => ({
    homeAway,
    team: { abbreviation: toEspnCode(team) },
    score: String(score),
    records: [{ type: 'total', summary: summarizeRecord(seasonGames, team) }],
  });
  const toEvent = (game: FakeGame) => ({
    id: game.id,
    status: { type: STATUS_TYPES[game.status] },
    competitions: [
      {
        date: `${game.kickoffAt.toISOString().slice(0, 16)}Z`,
        timeValid: !game.isTimeUndecided,
        competitors: [
          toCompetitor('home', game.homeTeam, game.homeScore),
          toCompetitor('away', game.awayTeam, game.awayScore),
        ],
      },
    ],
  });
  return {
    season: { type: 2, year },
    week: { number: week },
    events: seasonGames.filter(game => game.week === week).map(toEvent),
  };
}
