import type { TradeSummary } from '@rafters/contracts/trades';
import { describeTrade } from '@rafters/contracts/tradeText';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryView } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { ShareButton } from '../../components/Share/ShareButton';
import { AppText } from '../../components/Text/AppText';
import { ThreadList } from '../../components/Thread/ThreadList';
import { GradeExplanationLink } from '../../components/Trade/GradeExplanationLink';
import { describeTradeDate } from '../../components/Trade/tradeFormat';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useGetTradeQuery, useListedTrade } from '../../store/api/tradesApi';
import { ShareToChatButton } from '../Chat/ShareToChatButton';
import { PinTradeButton } from '../Vault/PinTradeButton';
import { ReceivedAssetsCard } from './ReceivedAssetsCard';
import { TradeScorecards } from './TradeScorecards';
import { TradeSideCard } from './TradeSideCard';
import { TradeSkeleton } from './TradeSkeleton';

function hasEstimate(trade: TradeSummary): boolean {
  return trade.sides.some(side => side.assets.some(asset => asset.isEstimate));
}

export function TradeDetailScreen({
  route,
}: StaticScreenProps<{ leagueId: string; tradeId: string }>): ReactElement {
  const { leagueId, tradeId } = route.params;
  const league = useCachedLeague(leagueId);
  const query = useGetTradeQuery({ leagueId, tradeId });
  const listedTrade = useListedTrade(tradeId);
  const refreshControl = useRefreshControl(query, leagueId);
  const trade = query.currentData ?? listedTrade;

  const header = (
    <Header title="Trade" subtitle={trade && describeTradeDate(trade)}>
      {trade && <ShareToChatButton leagueId={leagueId} trade={trade} />}
      {trade && (
        <ShareButton leagueId={leagueId} title="Share trade" caption={describeTrade(trade)}>
          <TradeScorecards leagueId={leagueId} trade={trade} />
          <ReceivedAssetsCard title={describeTradeDate(trade)} sides={trade.sides} />
        </ShareButton>
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView
        query={{ ...query, currentData: league && trade && { league, trade } }}
        skeleton={<TradeSkeleton />}
      >
        {loaded => (
          <ThreadList league={loaded.league} threadId={tradeId} refreshControl={refreshControl}>
            <TradeScorecards leagueId={leagueId} trade={loaded.trade} />
            {loaded.trade.sides.map(side => (
              <TradeSideCard key={side.teamId} leagueId={leagueId} trade={loaded.trade} side={side} />
            ))}
            {hasEstimate(loaded.trade) && (
              <AppText variant="caption" color="foregroundMuted" className="-mb-2">
                ~ marks an estimate from what was known at the time.
              </AppText>
            )}
            <View className="flex-row items-center justify-between">
              <GradeExplanationLink />
              <PinTradeButton leagueId={leagueId} tradeId={tradeId} />
            </View>
          </ThreadList>
        )}
      </QueryView>
    </Screen>
  );
}
