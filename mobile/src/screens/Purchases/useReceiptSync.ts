import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/servicesContext';
import { purchasesApi } from '../../store/api/purchasesApi';
import { useAppDispatch, useViewerId } from '../../store/hooks';

/**
 * Submits purchases that ended without the Purchases screen: an interrupted one, an approved one, or a promo code.
 * It runs at sign-in and on each return to the app, and shows no failure.
 */
export function useReceiptSync(): void {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const userId = useViewerId();

  useEffect(() => {
    if (!userId) return;
    const acceptedTokens = new Set<string>();

    async function submitNewTokens(): Promise<void> {
      for (const token of await billing.listTokens()) {
        if (acceptedTokens.has(token)) continue;
        const { error } = await dispatch(
          purchasesApi.endpoints.submitReceipt.initiate({ store: billing.store, token }),
        );
        if (!error) acceptedTokens.add(token);
      }
    }

    submitNewTokens().catch(noop);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') submitNewTokens().catch(noop);
    });
    return () => subscription.remove();
  }, [billing, dispatch, userId]);
}
