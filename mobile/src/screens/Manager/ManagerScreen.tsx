import type { StaticScreenProps } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Shirt from 'lucide-react-native/icons/shirt';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { QueryView } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { TabRow } from '../../components/Layout/TabRow';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton/Skeleton';
import { useGetManagerQuery } from '../../store/api/tradesApi';
import { formatCount } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';
import { LedgerSection } from './LedgerSection';
import { ManagerActions } from './ManagerActions';
import { RosterSection } from './RosterSection';
import { SeasonsSection } from './SeasonsSection';

const SECTIONS = { 'Trade ledger': LedgerSection, Seasons: SeasonsSection, Roster: RosterSection };
type SectionName = keyof typeof SECTIONS;

const TABS: { name: SectionName; icon: LucideIcon }[] = [
  { name: 'Trade ledger', icon: ArrowLeftRight },
  { name: 'Seasons', icon: Trophy },
  { name: 'Roster', icon: Shirt },
];

const SKELETON = (
  <>
    <SkeletonBlock className="h-40" />
    <SkeletonRows rowCount={6} />
  </>
);

export function ManagerScreen({
  route,
}: StaticScreenProps<{ leagueId: string; managerId: string }>): ReactElement {
  const { leagueId, managerId } = route.params;
  const query = useGetManagerQuery({ leagueId, managerId });
  const refreshControl = useRefreshControl(query, leagueId);
  const [sectionName, setSectionName] = useState<SectionName>('Trade ledger');
  const Section = SECTIONS[sectionName];
  const profile = query.currentData;

  const header = (
    <>
      <Header
        title="Manager"
        subtitle={profile && joinDetails(profile.ownerName, formatCount(profile.seasons.length, 'season'))}
      >
        {profile && <ManagerActions leagueId={leagueId} profile={profile} />}
      </Header>
      <TabRow tabs={TABS} activeName={sectionName} onSelect={setSectionName} />
    </>
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={SKELETON}>
        {loadedProfile => (
          <Section leagueId={leagueId} profile={loadedProfile} refreshControl={refreshControl} />
        )}
      </QueryView>
    </Screen>
  );
}
