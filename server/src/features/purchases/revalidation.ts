import { ApiError } from '../../http/apiError';
import type { Job } from '../../jobs/jobQueue';
import { validateReceipt } from './entitlements';
import { deactivateEntitlement, listDueReceipts } from './queries';

/** Finds renewals and refunds. An entitlement whose store fails stays as it is until the next run. */
export const revalidateEntitlementsJob: Job = {
  name: 'revalidate-entitlements',
  cron: '23 * * * *',
  async run(context) {
    const { pool, clock, shutdownSignal } = context;
    for (const { userId, ...receipt } of await listDueReceipts(pool, clock.getNow())) {
      if (shutdownSignal.aborted) return;
      try {
        const isKnown = await validateReceipt(context, userId, receipt);
        if (!isKnown) await deactivateEntitlement(pool, receipt, clock.getNow());
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
      }
    }
  },
};
