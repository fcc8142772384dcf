import type { Feature } from '../../feature';
import { deleteExpiredSignInsJob } from './credentials';
import { registerRoutes } from './routes';

export const linkingFeature: Feature = { registerRoutes, jobs: [deleteExpiredSignInsJob] };
