import { addHours } from 'date-fns/addHours';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { queryRows, type Database } from '../../database/query';
import type { Job } from '../../jobs/jobQueue';
import { notifyMembers, type LeagueNotice } from '../notifications/notifyMembers';

const LEAD_TIME_HOURS = 3;

interface Reminder {
  leagueId: string;
  userId: string;
  week: number;
  missingCount: number;
  locksAt: string;
}

/** Records and returns the reminders that are due. A recorded one is never returned again, on any instance. */
function claimDueReminders(database: Database, now: Date): Promise<Reminder[]> {
  return queryRows(
    database,
    `WITH next_game AS (
       SELECT year, week FROM nfl_games
       WHERE kickoff_at > $1 AND kickoff_at <= $2 AND result IS NULL ORDER BY kickoff_at LIMIT 1
     ), candidates AS MATERIALIZED (
       SELECT league_id, user_id, year, week, get_pending_picks(league_id, user_id, $1) AS pending_picks
       FROM next_game CROSS JOIN memberships LEFT JOIN pick_reminders AS sent USING (league_id, user_id, year, week)
       WHERE manager_id IS NOT NULL AND sent.user_id IS NULL
         AND league_id IN (SELECT league_id FROM contests WHERE year = next_game.year)
     ), claimed AS (
       INSERT INTO pick_reminders (league_id, user_id, year, week)
       SELECT league_id, user_id, year, week FROM candidates WHERE (pending_picks ->> 'locksAt')::timestamptz <= $2
       ON CONFLICT DO NOTHING
       RETURNING league_id, user_id
     )
     SELECT league_id, user_id, week, pending_picks -> 'count' AS missing_count, pending_picks ->> 'locksAt' AS locks_at
     FROM claimed JOIN candidates USING (league_id, user_id)`,
    [now, addHours(now, LEAD_TIME_HOURS)],
  );
}

/** The server does not know the member's time zone, so the text gives the time left. */
function createNotice({ leagueId, userId, week, missingCount, locksAt }: Reminder, now: Date): LeagueNotice {
  return {
    leagueId,
    userIds: [userId],
    category: 'picksReminder',
    subject: { type: 'pickem' },
    title: `${missingCount} ${missingCount === 1 ? 'pick' : 'picks'} to make for Week ${week}`,
    excerpt: `The next lock is in about ${formatDistanceStrict(locksAt, now)}.`,
  };
}

/** Reminds a member once in each league and week, shortly before the first lock for which a pick is missing. */
export const sendRemindersJob: Job = {
  name: 'send-pick-reminders',
  cron: '*/5 * * * *',
  async run(context) {
    const now = context.clock.getNow();
    const notices = (await claimDueReminders(context.pool, now)).map(reminder => createNotice(reminder, now));
    await notifyMembers(context, notices);
  },
};
