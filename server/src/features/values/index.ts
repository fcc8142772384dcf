import type { Feature } from '../../feature';

export const valuesFeature: Feature = {};
