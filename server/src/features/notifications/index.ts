import type { Feature } from '../../feature';
import { deleteOldNotificationsJob } from './cleanupJob';
import { registerRoutes } from './routes';

export const notificationsFeature: Feature = { registerRoutes, jobs: [deleteOldNotificationsJob] };
