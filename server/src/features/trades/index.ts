import type { Feature } from '../../feature';

export const tradesFeature: Feature = {};
