import { STORE_NAMES, type Purchases } from '@rafters/contracts/purchases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { useServices } from '../../services/servicesContext';

function LegalLink({ label, url }: { label: string; url: string | null }): ReactElement | null {
  const { links } = useServices();
  if (!url) return null;
  return (
    <Touchable role="link" onPress={() => links.openUrl(url)} className="min-h-11 justify-center px-3">
      <AppText variant="captionStrong" color="primaryText">
        {label}
      </AppText>
    </Touchable>
  );
}

/** Both stores require the renewal terms and these links beside a subscription offer. */
export function SubscriptionTerms({ purchases }: { purchases: Purchases }): ReactElement | null {
  const { billing } = useServices();
  const { entitlement, termsUrl, privacyPolicyUrl } = purchases;
  if (!entitlement?.isActive && !purchases.stores.includes(billing.store)) return null;

  const storeName = STORE_NAMES[entitlement?.isActive ? entitlement.store : billing.store];
  return (
    <View className="grow items-center justify-end">
      <AppText variant="caption" color="foregroundSecondary" className="text-center">
        {`Renews every year until you cancel in ${storeName}.`}
      </AppText>
      <View className="flex-row flex-wrap justify-center">
        <LegalLink label="Terms of Use" url={termsUrl} />
        <LegalLink label="Privacy Policy" url={privacyPolicyUrl} />
      </View>
    </View>
  );
}
