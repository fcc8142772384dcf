import type { ListedLeague, OwnTeamSummary } from '@rafters/contracts/leagues';
import { PLATFORM_NAMES } from '@rafters/contracts/linking';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { Banner } from '../../components/Feedback/Banner';
import { Card, SummaryCard } from '../../components/Layout/Card';
import { StatColumns, type Stat } from '../../components/Layout/StatColumns';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { SyncStatus } from '../../components/Text/SyncStatus';
import { getEntryScreenName } from '../../navigation/useOpenLeague';
import { formatOrdinal, formatRecord, NO_VALUE } from '../../utils/formatNumber';
import { formatOdds } from '../../utils/formatOdds';
import { joinDetails } from '../../utils/formatText';
import { LeagueSyncBanner } from '../Linking/LeagueSyncBanner';
import { PendingPicksBanner } from '../Pickem/PendingPicksBanner';

function listTeamStats(team: OwnTeamSummary): Stat[] {
  const hasResults = team.powerRank !== null;
  return [
    { label: 'Record', value: formatRecord(team) },
    { label: 'Power', value: hasResults ? `#${team.powerRank}` : NO_VALUE, color: 'highlightText' },
    team.playoffOdds === null
      ? { label: 'Standing', value: hasResults ? formatOrdinal(team.standingRank) : NO_VALUE }
      : { label: 'Playoffs', value: formatOdds(team.playoffOdds) },
  ];
}

export function LeagueListItem({
  league,
  isFeatured,
}: {
  league: ListedLeague;
  isFeatured: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const Container = isFeatured ? SummaryCard : Card;
  const canClaimTeam = league.managerId === null && league.lastSyncedAt !== null;

  return (
    <Touchable onPress={() => navigation.navigate(getEntryScreenName(league), { leagueId: league.id })}>
      <Container>
        <View className="flex-row items-center gap-3">
          <Avatar subject={league} size={52} />
          <View className="flex-1">
            <AppText variant="heading" numberOfLines={1}>
              {league.name}
            </AppText>
            <AppText variant="caption" color="foregroundSecondary">
              {joinDetails(league.year, PLATFORM_NAMES[league.platform])} · <SyncStatus league={league} />
            </AppText>
          </View>
          <Icon icon={ChevronRight} />
        </View>
        {league.ownTeam && <StatColumns stats={listTeamStats(league.ownTeam)} />}
        <PendingPicksBanner league={league} />
        {canClaimTeam && <Banner tone="highlight" icon={Shirt} message="Claim your team to join in" />}
        <LeagueSyncBanner league={league} />
      </Container>
    </Touchable>
  );
}
