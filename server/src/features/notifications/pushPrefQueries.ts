import type { PushPref } from '@rafters/contracts/notifications';
import { executeStatement, queryColumn, type Database } from '../../database/query';

const DEFAULT_PUSH_PREF: PushPref = { trades: true, picksReminder: true, chat: true, feed: true };

export async function getPushPref(database: Database, userId: string): Promise<PushPref> {
  const [storedPref] = await queryColumn<Partial<PushPref> | null>(
    database,
    'SELECT json_object_agg(category, is_enabled) FROM push_prefs WHERE user_id = $1',
    [userId],
  );
  return { ...DEFAULT_PUSH_PREF, ...storedPref };
}

export async function updatePushPref(
  database: Database,
  userId: string,
  change: Partial<PushPref>,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO push_prefs (user_id, category, is_enabled)
     SELECT $1, key, value::boolean FROM json_each_text($2)
     ON CONFLICT (user_id, category) DO UPDATE SET is_enabled = excluded.is_enabled`,
    [userId, change],
  );
}
