import { subDays } from 'date-fns';
import type { Job } from '../../jobs/jobQueue';
import { deleteOldNotifications } from './queries';

const RETENTION_DAYS = 30;

export const deleteOldNotificationsJob: Job = {
  name: 'delete-old-notifications',
  cron: '40 9 * * *',
  run: ({ pool, clock }) => deleteOldNotifications(pool, subDays(clock.getNow(), RETENTION_DAYS)),
};
