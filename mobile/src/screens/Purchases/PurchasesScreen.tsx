import type { ReactElement } from 'react';
import { QueryView } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton/Skeleton';
import { useGetPurchasesQuery } from '../../store/api/purchasesApi';
import { useAppSelector } from '../../store/hooks';
import { PurchaseFooter } from './PurchaseFooter';
import { SubscriptionTerms } from './SubscriptionTerms';
import { SupporterBenefits } from './SupporterBenefits';
import { SupporterCard } from './SupporterCard';

const SKELETON = (
  <>
    <SkeletonBlock className="h-52" />
    <SkeletonRows rowCount={3} />
  </>
);

export function PurchasesScreen(): ReactElement | null {
  const query = useGetPurchasesQuery();
  const refreshControl = useRefreshControl(query);
  const user = useAppSelector(state => state.session.user);
  if (!user) return null;

  return (
    <Screen header={<Header title="Purchases" />}>
      <QueryView query={query} skeleton={SKELETON}>
        {purchases => (
          <>
            <ScrollContent refreshControl={refreshControl}>
              <SupporterCard user={user} entitlement={purchases.entitlement} />
              <SupporterBenefits />
              <SubscriptionTerms purchases={purchases} />
            </ScrollContent>
            <PurchaseFooter userId={user.id} purchases={purchases} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
