import { getHolderKey } from '@rafters/contracts/vaultEdits';
import { groupBy, mapValues } from 'es-toolkit';
import type { Career } from '../careers';
import { getWeekKey, listDistinctScores, type TeamGame } from '../games';
import type { LeagueHistory } from '../history';
import { describeWinsAndLosses, describeYears, type Candidate, type CandidatesByRecord } from './candidates';

function listCandidates(careers: Career[], getValue: (career: Career) => number): Candidate[] {
  return careers.map(career => ({
    value: getValue(career),
    holder: career.manager,
    period: describeYears(career.teamSeasons),
    note: describeWinsAndLosses(career.totals),
  }));
}

/** Counts from the banners, because the champion of a typed-in season may have no career. */
function listTitleCandidates({ banners, managers }: LeagueHistory): Candidate[] {
  const titles = banners.flatMap(({ year, champion }) => (champion ? { year, champion } : [])).toReversed();
  return Object.values(groupBy(titles, title => getHolderKey(title.champion))).flatMap(ownTitles => {
    const champion = ownTitles.at(-1)?.champion;
    if (!champion) return [];
    return {
      value: ownTitles.length,
      holder: managers.find(manager => manager.managerId === champion.managerId) ?? champion,
      period: ownTitles.map(title => title.year).join(', '),
    };
  });
}

function listWeeklyHighs(games: TeamGame[]): TeamGame[] {
  const weeklyGames = games.filter(game => !game.isPlayoff && game.weekCount === 1);
  const highsByWeek = mapValues(groupBy(weeklyGames, getWeekKey), weekGames =>
    Math.max(...weekGames.map(game => game.points)),
  );
  return listDistinctScores(weeklyGames.filter(game => game.points === highsByWeek[getWeekKey(game)]));
}

export function listCareerCandidates(history: LeagueHistory, allCareers: Career[]): CandidatesByRecord {
  const careers = allCareers.filter(({ totals }) => totals.seasonCount > 0);
  const fullSeasonCareers = careers.filter(({ teamSeasons }) =>
    teamSeasons.some(season => season.isRegularSeasonOver),
  );
  const weeklyHighs = listWeeklyHighs(history.games);

  return {
    mostTitles: listTitleCandidates(history),
    mostCareerWins: listCandidates(careers, ({ totals }) => totals.wins),
    bestCareerWinRate: listCandidates(fullSeasonCareers, ({ totals }) => totals.winRate),
    mostCareerPoints: listCandidates(careers, ({ totals }) => totals.pointsFor).filter(
      ({ value }) => value > 0,
    ),
    mostPlayoffAppearances: listCandidates(careers, ({ totals }) => totals.playoffCount),
    mostPlayoffWins: listCandidates(
      careers,
      ({ games }) => games.filter(game => game.isPlayoff && game.outcome === 'win').length,
    ),
    mostWeeklyHighs: listCandidates(
      careers,
      ({ manager }) => weeklyHighs.filter(game => game.team.managerId === manager.managerId).length,
    ),
  };
}
