import type { SeasonStatus } from '@rafters/contracts/leagues';
import type { SeasonCalendar } from '../seasonCalendar';
import type { EspnLeague } from './responses';

/** Returns the weeks of a matchup period in order. */
export function listPeriodWeeks({ settings }: EspnLeague, periodId: number): number[] {
  return (settings.scheduleSettings.matchupPeriods[periodId] ?? []).toSorted(
    (first, second) => first - second,
  );
}

function getStatus({ teams, status, draftDetail }: EspnLeague, weeksTotal: number): SeasonStatus {
  if (status.latestScoringPeriod > weeksTotal || teams.some(team => team.rankCalculatedFinal === 1))
    return 'complete';
  return status.latestScoringPeriod === 0 || draftDetail?.drafted === false ? 'preseason' : 'in_season';
}

export function getSeasonCalendar(league: EspnLeague): SeasonCalendar {
  const { matchupPeriods, matchupPeriodCount } = league.settings.scheduleSettings;
  const weeksTotal = Math.max(1, ...Object.values(matchupPeriods).flat());
  const status = getStatus(league, weeksTotal);
  const lastFinalWeeks = {
    preseason: 0,
    in_season: league.status.latestScoringPeriod - 1,
    complete: weeksTotal,
  };
  return {
    status,
    weeksTotal,
    lastRegularWeek: listPeriodWeeks(league, matchupPeriodCount).at(-1) ?? weeksTotal,
    lastFinalWeek: lastFinalWeeks[status],
  };
}
