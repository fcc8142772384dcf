import type { Feature } from '../../feature';

export const socialLoginFeature: Feature = {};
