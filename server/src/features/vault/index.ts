import type { Feature } from '../../feature';
import { registerMomentRoutes } from './moments/routes';
import { registerPinnedTradeRoutes } from './pinnedTrades/routes';
import { recalculateVault } from './recalculation';
import { registerRecordRoutes } from './records/routes';
import { registerRivalryRoutes } from './rivalries/routes';
import { registerSeasonRoutes } from './seasons/routes';

export const vaultFeature: Feature = {
  registerRoutes(routers, context) {
    registerRecordRoutes(routers, context);
    registerSeasonRoutes(routers, context);
    registerRivalryRoutes(routers, context);
    registerMomentRoutes(routers, context);
    registerPinnedTradeRoutes(routers, context);
  },
  recalculateLeague: recalculateVault,
};
