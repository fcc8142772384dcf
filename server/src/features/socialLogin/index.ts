import type { Feature } from '../../feature';
import { deleteExpiredReturnCodesJob } from './returnCodes';
import { registerRoutes } from './routes';

export const socialLoginFeature: Feature = { registerRoutes, jobs: [deleteExpiredReturnCodesJob] };
