import type { League } from '@rafters/contracts/leagues';
import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { Row } from '../../components/Layout/Row';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { useViewerId } from '../../store/hooks';
import { getMemberIdentity, type MemberIdentity } from '../../utils/members';

interface MemberRowProps {
  league: League;
  userId: string;
  /** Shown before the avatar. */
  leading?: ReactNode;
  /** Called before the manager's screen opens. */
  onOpen?: () => void;
  children: (identity: MemberIdentity) => ReactNode;
}

/** A row with a member's avatar. The viewer's own is highlighted. A commissioner without a team has no screen to open. */
export function MemberRow({ league, userId, leading, onOpen, children }: MemberRowProps): ReactElement {
  const { openManager } = useLeagueLinks(league.id);
  const isOwn = useViewerId() === userId;
  const identity = getMemberIdentity(league, userId);
  const { managerId } = identity;

  function openMember(id: string): void {
    onOpen?.();
    openManager(id);
  }

  return (
    <Row isHighlighted={isOwn} onPress={managerId ? () => openMember(managerId) : undefined}>
      {leading}
      <Avatar subject={identity} />
      {children(identity)}
    </Row>
  );
}
