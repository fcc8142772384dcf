import type { Feature } from '../../feature';

export const purchasesFeature: Feature = {};
