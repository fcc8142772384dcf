import type { StaticScreenProps } from '@react-navigation/native';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { ShareButton } from '../../components/Share/ShareButton';
import { ExplanationLink } from '../../components/Sheet/ExplanationLink';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton/Skeleton';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { TradeCard } from '../../components/Trade/TradeCard';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useGetPlayerCareerQuery } from '../../store/api/playersApi';
import { CareerChart } from './CareerChart';
import { CareerSummary } from './CareerSummary';
import { CAREER_EXPLANATIONS } from './explanations';
import { StintTable } from './StintTable';

const SHARED_STINT_COUNT = 5;

const SKELETON = (
  <>
    <SkeletonBlock className="h-40" />
    <SkeletonBlock className="h-72" />
    <SkeletonRows rowCount={3} />
  </>
);

export function PlayerCareerScreen({
  route,
}: StaticScreenProps<{ leagueId: string; playerId: string }>): ReactElement {
  const { leagueId } = route.params;
  const league = useCachedLeague(leagueId);
  const query = useGetPlayerCareerQuery(route.params);
  const refreshControl = useRefreshControl(query, leagueId);
  const { currentData } = query;

  const header = (
    <Header title="Player career" subtitle={league?.name}>
      {currentData && (
        <ShareButton
          leagueId={leagueId}
          title="Share player"
          caption={`${currentData.player.name} in our league`}
        >
          <CareerSummary career={currentData} />
          {currentData.stints.length > 0 && (
            <StintTable leagueId={leagueId} stints={currentData.stints.slice(-SHARED_STINT_COUNT)} />
          )}
        </ShareButton>
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={SKELETON}>
        {career => (
          <ScrollContent refreshControl={refreshControl}>
            <CareerSummary career={career} />
            <CareerChart career={career} />
            {career.stints.length > 0 ? (
              <StintTable leagueId={leagueId} stints={career.stints} />
            ) : (
              <EmptyState
                icon={Shirt}
                title="No rosters yet"
                message="His history starts with his first week on a roster in this league."
              />
            )}
            <ExplanationLink title="What these numbers mean" explanations={CAREER_EXPLANATIONS} />
            {career.trades.length > 0 && <SectionLabel>Trades</SectionLabel>}
            {career.trades.map(trade => (
              <TradeCard key={trade.id} leagueId={leagueId} trade={trade} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
