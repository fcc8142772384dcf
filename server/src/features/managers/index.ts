import type { Feature } from '../../feature';

export const managersFeature: Feature = {};
