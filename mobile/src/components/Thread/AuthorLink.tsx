import type { ReactElement } from 'react';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import type { MemberIdentity } from '../../utils/members';
import { Touchable, type TouchableProps } from '../Button/Touchable';

interface AuthorLinkProps extends Pick<TouchableProps, 'className' | 'children' | 'aria-label'> {
  leagueId: string;
  author: MemberIdentity;
}

/** Opens the author's manager. It is disabled for an author without a team. */
export function AuthorLink({ leagueId, author: { managerId }, ...props }: AuthorLinkProps): ReactElement {
  const { openManager } = useLeagueLinks(leagueId);
  return (
    <Touchable
      disabled={!managerId}
      hitSlop={6}
      onPress={() => managerId && openManager(managerId)}
      {...props}
    />
  );
}
