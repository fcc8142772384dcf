import { subDays } from 'date-fns';
import type { Job } from '../../jobs/jobQueue';
import { deleteUnattachedImages } from './queries';

export const deleteUnattachedImagesJob: Job = {
  name: 'delete-unattached-images',
  cron: '20 * * * *',
  run: ({ pool, clock }) => deleteUnattachedImages(pool, subDays(clock.getNow(), 1)),
};
