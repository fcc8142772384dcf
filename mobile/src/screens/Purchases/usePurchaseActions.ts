import { STORE_NAMES, SUPPORTER_PRODUCT_ID } from '@rafters/contracts/purchases';
import { useState } from 'react';
import { toApiFailure } from '../../services/apiFailure';
import { useServices } from '../../services/servicesContext';
import { useSubmitReceiptMutation } from '../../store/api/purchasesApi';

type ActionName = 'purchase' | 'restore';

interface Notice {
  tone: 'neutral' | 'positive' | 'highlight' | 'negative';
  message: string;
}

const NOTICES = {
  purchased: { tone: 'positive', message: 'Thank you! Your gold ring is on.' },
  restored: { tone: 'positive', message: 'Restored. Your gold ring is on.' },
  pending: {
    tone: 'highlight',
    message: "Your payment is waiting for approval. The ring appears once it's through.",
  },
  inactive: { tone: 'neutral', message: 'We found no active subscription.' },
} satisfies Record<string, Notice>;

interface ActionStatus {
  runningAction?: ActionName;
  /** The result of the last action. A cancelled purchase has none. */
  notice?: Notice;
}

interface PurchaseActions extends ActionStatus {
  buySupporter(): Promise<void>;
  restorePurchases(): Promise<void>;
}

export function usePurchaseActions(userId: string): PurchaseActions {
  const { billing, haptics } = useServices();
  const [submitReceipt] = useSubmitReceiptMutation();
  const [status, setStatus] = useState<ActionStatus>({});

  async function submitTokens(tokens: string[], successNotice: Notice): Promise<Notice> {
    const results = await Promise.all(tokens.map(token => submitReceipt({ store: billing.store, token })));
    if (results.some(({ data }) => data?.entitlement?.isActive)) return successNotice;
    const error = results.find(result => result.error)?.error;
    return error ? { tone: 'negative', message: toApiFailure(error).message } : NOTICES.inactive;
  }

  async function purchaseProduct(): Promise<Notice | undefined> {
    const result = await billing.purchase(SUPPORTER_PRODUCT_ID, userId);
    if (result.outcome === 'purchased') return submitTokens([result.token], NOTICES.purchased);
    return result.outcome === 'pending' ? NOTICES.pending : undefined;
  }

  async function runAction(
    runningAction: ActionName,
    action: () => Promise<Notice | undefined>,
  ): Promise<void> {
    setStatus({ runningAction });
    const storeFailure: Notice = {
      tone: 'negative',
      message: `We couldn't reach ${STORE_NAMES[billing.store]}. Please try again.`,
    };
    const notice = await action().catch(() => storeFailure);
    if (notice?.tone === 'positive') haptics.playEffect('success');
    setStatus({ notice });
  }

  return {
    ...status,
    buySupporter: () => runAction('purchase', purchaseProduct),
    restorePurchases: () =>
      runAction('restore', async () => submitTokens(await billing.restore(), NOTICES.restored)),
  };
}
