import type { Feature } from '../../feature';

export const imagesFeature: Feature = {};
