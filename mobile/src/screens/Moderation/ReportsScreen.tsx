import type { League } from '@rafters/contracts/leagues';
import type { ReportedContent } from '@rafters/contracts/moderation';
import type { StaticScreenProps } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { RemoveContentSheet } from '../../components/Moderation/RemoveContentSheet';
import { useContentMenu } from '../../components/Moderation/useContentMenu';
import { SkeletonCards } from '../../components/Skeleton/Skeleton';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useListReportsQuery } from '../../store/api/moderationApi';
import { ReportCard } from './ReportCard';

/** The sheets are outside the cards, because a card disappears while its sheet is still closing. */
function ReportList({ league, items }: { league: League; items: ReportedContent[] }): ReactElement {
  const { openMenu, menu } = useContentMenu(league);
  const [removal, setRemoval] = useState<{ content: ReportedContent; isOpen: boolean }>();

  return (
    <>
      {items.map(content => (
        <ReportCard
          key={content.id}
          league={league}
          content={content}
          onRemove={() => setRemoval({ content, isOpen: true })}
          onOpenMenu={() => openMenu(content)}
        />
      ))}
      {removal && (
        <RemoveContentSheet
          leagueId={league.id}
          {...removal}
          onClose={() => setRemoval({ ...removal, isOpen: false })}
        />
      )}
      {menu}
    </>
  );
}

export function ReportsScreen({ route }: StaticScreenProps<{ leagueId: string }>): ReactElement {
  const { leagueId } = route.params;
  const league = useCachedLeague(leagueId);
  const query = useListReportsQuery({ leagueId });
  const refreshControl = useRefreshControl(query);

  return (
    <Screen header={<Header title="Reports" subtitle={league?.name} />}>
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {({ items }) => (
          <ScrollContent refreshControl={refreshControl}>
            {items.length === 0 && (
              <EmptyState
                icon={ShieldCheck}
                title="Nothing to review"
                message="When a member reports a post, comment or message, it waits for you here."
              />
            )}
            {league && <ReportList league={league} items={items} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
