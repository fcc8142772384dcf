import type { HeadToHeadRecord, Meeting, Rivalry } from '@rafters/contracts/rivalries';
import { groupBy, orderBy, takeWhile } from 'es-toolkit';
import type { Career } from '../careers';
import { calculatePointsPerGame, countOutcomes } from '../games';

/** Returns the record of `career` against each other manager that it has met, most meetings first. */
export function listHeadToHeadRecords(career: Career, careers: Career[]): HeadToHeadRecord[] {
  const gamesByOpponent = groupBy(career.games, game => game.opponent.managerId);
  const records = careers.flatMap(other => {
    const games = gamesByOpponent[other.manager.managerId];
    return games && other !== career ? { opponent: other.manager, ...countOutcomes(games) } : [];
  });
  return orderBy(records, [({ wins, losses, ties }) => wins + losses + ties, 'wins'], ['desc']);
}

/** `meetings` are newest first. */
export function summarizeMeetings(meetings: Meeting[]): Omit<Rivalry, 'manager' | 'opponent'> {
  const outcome = meetings[0]?.outcome;
  return {
    ...countOutcomes(meetings),
    pointsPerGame: calculatePointsPerGame(meetings, 'points'),
    opponentPointsPerGame: calculatePointsPerGame(meetings, 'opponentPoints'),
    playoffRecord: countOutcomes(meetings.filter(meeting => meeting.isPlayoff)),
    streak: outcome
      ? { outcome, length: takeWhile(meetings, meeting => meeting.outcome === outcome).length }
      : null,
    meetings,
  };
}
