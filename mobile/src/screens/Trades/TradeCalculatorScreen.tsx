import type { StaticScreenProps } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { ShareButton } from '../../components/Share/ShareButton';
import { GradeExplanationLink } from '../../components/Trade/GradeExplanationLink';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useListRostersQuery } from '../../store/api/tradesApi';
import { OfferSideCard } from './OfferSideCard';
import { ReceivedAssetsCard } from './ReceivedAssetsCard';
import { Scorecard } from './Scorecard';
import { gradeOffer, type OfferSelection } from './tradeOffer';
import { TradeSkeleton } from './TradeSkeleton';
import { describeOfferVerdict } from './verdicts';

export function TradeCalculatorScreen({
  route,
}: StaticScreenProps<{ leagueId: string; partnerManagerId?: string }>): ReactElement {
  const { leagueId, partnerManagerId = null } = route.params;
  const ownManagerId = useCachedLeague(leagueId)?.managerId ?? null;
  const query = useListRostersQuery({ leagueId });
  const refreshControl = useRefreshControl(query, leagueId);
  const [firstSelection, setFirstSelection] = useState<OfferSelection>({
    managerId: ownManagerId,
    sentAssetIds: [],
  });
  const [secondSelection, setSecondSelection] = useState<OfferSelection>({
    managerId: partnerManagerId,
    sentAssetIds: [],
  });

  const sides = gradeOffer(query.currentData?.items ?? [], firstSelection, secondSelection);
  const [firstSide, secondSide] = sides;
  const scorecardProps = {
    leagueId,
    sides,
    basis: 'valueNow',
    verdict: describeOfferVerdict(sides),
  } as const;

  const header = (
    <Header title="Trade calculator" subtitle="At this week's values">
      {firstSide?.result && (
        <ShareButton leagueId={leagueId} title="Share offer" caption="Who says no?">
          <Scorecard {...scorecardProps} />
          <ReceivedAssetsCard
            title="Trade offer"
            sides={sides.map(side => ({ ...side.team, assets: side.receivedAssets }))}
          />
        </ShareButton>
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<TradeSkeleton />}>
        {({ items: rosters }) => (
          <ScrollContent refreshControl={refreshControl}>
            {firstSide && secondSide ? (
              <>
                <Scorecard {...scorecardProps} />
                <OfferSideCard
                  leagueId={leagueId}
                  side={firstSide}
                  rosters={rosters.filter(roster => roster !== secondSide.team)}
                  onChange={setFirstSelection}
                />
                <OfferSideCard
                  leagueId={leagueId}
                  side={secondSide}
                  rosters={rosters.filter(roster => roster !== firstSide.team)}
                  onChange={setSecondSelection}
                />
                <GradeExplanationLink />
              </>
            ) : (
              <EmptyState
                icon={Scale}
                title="No rosters yet"
                message="The calculator opens once a season has been imported."
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
