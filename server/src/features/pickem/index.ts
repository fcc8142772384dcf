import type { Feature } from '../../feature';
import { sendRemindersJob } from './reminders';
import { registerRoutes } from './routes';
import { resumeSettlementJob, settleChangedSeasons } from './settlement';

export const pickemFeature: Feature = {
  registerRoutes,
  jobs: [resumeSettlementJob, sendRemindersJob],
  recalculateLeague: settleChangedSeasons,
};
