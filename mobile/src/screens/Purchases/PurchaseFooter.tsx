import {
  APPLICATION_ID,
  SUPPORTER_PRODUCT_ID,
  type Purchases,
  type Store,
} from '@rafters/contracts/purchases';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { ScreenFooter } from '../../components/Layout/Screen';
import { useServices } from '../../services/servicesContext';
import { SubscribeButton } from './SubscribeButton';
import { usePurchaseActions } from './usePurchaseActions';

const MANAGEMENT_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: `https://play.google.com/store/account/subscriptions?sku=${SUPPORTER_PRODUCT_ID}&package=${APPLICATION_ID}`,
};

export function PurchaseFooter({
  userId,
  purchases,
}: {
  userId: string;
  purchases: Purchases;
}): ReactElement {
  const { billing, links } = useServices();
  const { runningAction, notice, buySupporter, restorePurchases } = usePurchaseActions(userId);
  const { entitlement, stores } = purchases;
  const isStoreAvailable = stores.includes(billing.store);

  return (
    <ScreenFooter>
      {notice && <Banner {...notice} />}
      {entitlement?.isActive && (
        <Button
          label="Manage subscription"
          variant="secondary"
          icon={ExternalLink}
          onPress={() => links.openUrl(MANAGEMENT_URLS[entitlement.store])}
        />
      )}
      {!entitlement?.isActive && !isStoreAvailable && <Banner message="Supporter isn't on sale yet." />}
      {!entitlement?.isActive && isStoreAvailable && (
        <>
          <SubscribeButton
            isLoading={runningAction === 'purchase'}
            isDisabled={runningAction === 'restore'}
            onPress={buySupporter}
          />
          <Button
            label="Restore purchases"
            variant="secondary"
            isLoading={runningAction === 'restore'}
            isDisabled={runningAction === 'purchase'}
            onPress={restorePurchases}
          />
        </>
      )}
    </ScreenFooter>
  );
}
