import type { Feature } from '../../feature';
import { revalidateEntitlementsJob } from './revalidation';
import { registerRoutes } from './routes';

export const purchasesFeature: Feature = { registerRoutes, jobs: [revalidateEntitlementsJob] };
