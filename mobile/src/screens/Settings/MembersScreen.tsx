import type { League, LeagueMember } from '@rafters/contracts/leagues';
import type { StaticScreenProps } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { Touchable } from '../../components/Button/Touchable';
import { QueryView } from '../../components/Feedback/QueryView';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { InviteSheet } from '../../components/Sheet/InviteSheet';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { useGetLeagueQuery } from '../../store/api/leaguesApi';
import { joinDetails } from '../../utils/formatText';
import { getMemberIdentity } from '../../utils/members';
import { MemberMenu } from './MemberMenu';
import { ReplaceInviteCodeButton } from './ReplaceInviteCodeButton';

function MemberRow({ league, member }: { league: League; member: LeagueMember }): ReactElement {
  const { openManager } = useLeagueLinks(league.id);
  const identity = getMemberIdentity(league, member.userId);
  const { managerId } = member;
  const name = identity.displayName ?? identity.name;

  return (
    <Row>
      <Touchable
        disabled={!managerId}
        onPress={() => managerId && openManager(managerId)}
        className="min-h-11 flex-1 flex-row items-center gap-2.5"
      >
        <Avatar subject={identity} />
        <RowText
          title={name}
          subtitle={joinDetails(
            member.isCommissioner && 'Commissioner',
            managerId ? identity.name : 'No team',
          )}
        />
      </Touchable>
      {league.role === 'commissioner' && <MemberMenu league={league} member={member} name={name} />}
    </Row>
  );
}

function UnclaimedTeams({ league }: { league: League }): ReactElement | null {
  const { openManager } = useLeagueLinks(league.id);
  const managers = league.managers.filter(
    ({ managerId, lastYear }) =>
      lastYear === league.year && !league.members.some(member => member.managerId === managerId),
  );
  if (managers.length === 0) return null;

  return (
    <ListCard>
      <HeaderRow title="Not claimed yet" />
      {managers.map(manager => (
        <Row key={manager.managerId} onPress={() => openManager(manager.managerId)}>
          <Avatar subject={manager} />
          <RowText title={manager.name} subtitle={manager.ownerName} />
        </Row>
      ))}
    </ListCard>
  );
}

export function MembersScreen({ route }: StaticScreenProps<{ leagueId: string }>): ReactElement {
  const query = useGetLeagueQuery(route.params);
  const refreshControl = useRefreshControl(query);
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen header={<Header title="Members" subtitle={query.currentData?.name} />}>
      <QueryView query={query}>
        {league => (
          <ScrollContent refreshControl={refreshControl}>
            <Button label="Invite league mates" icon={UserPlus} onPress={() => setIsInviting(true)} />
            <ListCard>
              <HeaderRow title="On Rafters" />
              {league.members.map(member => (
                <MemberRow key={member.userId} league={league} member={member} />
              ))}
            </ListCard>
            <UnclaimedTeams league={league} />
            {league.role === 'commissioner' && <ReplaceInviteCodeButton leagueId={league.id} />}
            <InviteSheet league={league} isOpen={isInviting} onClose={() => setIsInviting(false)} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
