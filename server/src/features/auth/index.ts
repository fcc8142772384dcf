import type { Feature } from '../../feature';
import { registerRoutes } from './routes';
import { deleteExpiredCodesJob } from './signInCodes';

export const authFeature: Feature = { registerRoutes, jobs: [deleteExpiredCodesJob] };
