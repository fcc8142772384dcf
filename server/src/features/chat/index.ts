import type { Feature } from '../../feature';
import { registerRoutes } from './routes';
import { registerSocketHandlers } from './socketHandlers';

export const chatFeature: Feature = { registerRoutes, registerSocketHandlers };
