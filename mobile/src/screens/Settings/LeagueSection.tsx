import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import Merge from 'lucide-react-native/icons/merge';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SelectChip } from '../../components/Input/SelectChip';
import { ListCard } from '../../components/Layout/Card';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { InviteSheet } from '../../components/Sheet/InviteSheet';
import { AppText } from '../../components/Text/AppText';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { useGetLeagueQuery, useListLeaguesQuery } from '../../store/api/leaguesApi';
import { formatInviteCode } from '../../utils/formatText';
import { ExportRow } from './ExportRow';
import { ResyncRow } from './ResyncRow';
import { UnlinkRow } from './UnlinkRow';

function MemberRows({ leagueId }: { leagueId: string }): ReactElement | null {
  const navigation = useNavigation();
  const league = useGetLeagueQuery({ leagueId }).currentData;
  const [isInviting, setIsInviting] = useState(false);
  if (!league) return null;
  const isCommissioner = league.role === 'commissioner';

  return (
    <>
      {isCommissioner && <ResyncRow league={league} />}
      <SettingsRow icon={Ticket} label="Invite code" onPress={() => setIsInviting(true)}>
        <AppText variant="figure" color="highlightText">
          {formatInviteCode(league.inviteCode)}
        </AppText>
      </SettingsRow>
      <InviteSheet league={league} isOpen={isInviting} onClose={() => setIsInviting(false)} />
      <SettingsRow
        icon={Users}
        label="Members"
        detail={String(league.members.length)}
        onPress={() => navigation.navigate('Members', { leagueId })}
      />
      {isCommissioner && (
        <>
          <SettingsRow
            icon={Flag}
            label="Reports"
            onPress={() => navigation.navigate('Reports', { leagueId })}
          />

          <SettingsRow
            icon={CalendarPlus}
            label="Add earlier seasons"
            onPress={() => navigation.navigate('AddEarlierSeasons', { leagueId })}
          />
          <SettingsRow
            icon={Merge}
            label="Match managers"
            onPress={() => navigation.navigate('MatchManagers', { leagueId })}
          />
        </>
      )}
      <ExportRow league={league} />
    </>
  );
}

export function LeagueSection({ initialLeagueId }: { initialLeagueId?: string }): ReactElement | null {
  const leagues =
    useListLeaguesQuery(undefined, { refetchOnMountOrArgChange: false }).currentData?.items ?? [];
  const [leagueId, setLeagueId] = useState(initialLeagueId);
  const league = leagues.find(({ id }) => id === leagueId) ?? leagues[0];
  if (!league) return null;

  return (
    <>
      {leagues.length === 1 ? (
        <SectionLabel>{league.name}</SectionLabel>
      ) : (
        <View className="-mb-1 flex-row items-center justify-between gap-3">
          <SectionLabel>League</SectionLabel>
          <SelectChip
            title="League"
            options={leagues.map(({ id, name }) => ({ value: id, label: name }))}
            value={league.id}
            onChange={setLeagueId}
          />
        </View>
      )}
      <ListCard key={league.id}>
        {league.role !== 'guest' && <MemberRows leagueId={league.id} />}
        <UnlinkRow league={league} />
      </ListCard>
    </>
  );
}
