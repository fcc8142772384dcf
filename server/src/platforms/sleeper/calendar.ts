import { getNflWeekCount } from '@rafters/contracts/football';
import type { SeasonStatus } from '@rafters/contracts/leagues';
import type { SleeperLeague } from './responses';

const TWO_WEEK_FINAL = 1;
const TWO_WEEK_ROUNDS = 2;

export interface PlayoffRound {
  round: number;
  week: number;
  weekCount: number;
}

export interface SeasonCalendar {
  status: SeasonStatus;
  lastRegularWeek: number;
  lastFinalWeek: number;
  weeksTotal: number;
  playoffRounds: PlayoffRound[];
}

function getStatus({ status }: SleeperLeague): SeasonStatus {
  if (status === 'complete') return 'complete';
  return status === 'pre_draft' || status === 'drafting' ? 'preseason' : 'in_season';
}

/** Brackets have no weeks, so they follow from the settings. A `playoff_week_start` of 0 means no playoffs. */
function listPlayoffRounds({ settings }: SleeperLeague): PlayoffRound[] {
  if (settings.playoff_week_start === 0 || settings.playoff_teams < 2) return [];
  const roundCount = Math.ceil(Math.log2(settings.playoff_teams));
  const weeksPerRound = settings.playoff_round_type === TWO_WEEK_ROUNDS ? 2 : 1;
  return Array.from({ length: roundCount }, (_, index) => ({
    round: index + 1,
    week: settings.playoff_week_start + index * weeksPerRound,
    weekCount: settings.playoff_round_type === TWO_WEEK_FINAL && index === roundCount - 1 ? 2 : weeksPerRound,
  }));
}

export function getSeasonCalendar(league: SleeperLeague): SeasonCalendar {
  const playoffRounds = listPlayoffRounds(league);
  const finalRound = playoffRounds.at(-1);
  const weeksTotal = finalRound ? finalRound.week + finalRound.weekCount - 1 : getNflWeekCount(league.season);
  return {
    status: getStatus(league),
    lastRegularWeek: finalRound ? league.settings.playoff_week_start - 1 : weeksTotal,
    lastFinalWeek: Math.min(league.settings.last_scored_leg, weeksTotal),
    weeksTotal,
    playoffRounds,
  };
}
