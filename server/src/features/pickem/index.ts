import type { Feature } from '../../feature';

export const pickemFeature: Feature = {};
