import type { Feature } from '../../feature';
import { deleteUnattachedImagesJob } from './cleanupJob';
import { registerRoutes } from './routes';

export const imagesFeature: Feature = { registerRoutes, jobs: [deleteUnattachedImagesJob] };
