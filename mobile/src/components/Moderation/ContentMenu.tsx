import type { League } from '@rafters/contracts/leagues';
import { capitalize } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useRemoveMemberMutation } from '../../store/api/membersApi';
import { useBlockUserMutation } from '../../store/api/moderationApi';
import { useViewerId } from '../../store/hooks';
import { getMemberIdentity } from '../../utils/members';
import { ActionSheet, type SheetAction } from '../Sheet/ActionSheet';
import { ConfirmActionSheet } from '../Sheet/ConfirmActionSheet';
import type { SheetControl } from '../Sheet/Sheet';
import { listModerationActions, type ContentReference, type ModerationAction } from './moderationActions';
import { RemoveContentSheet } from './RemoveContentSheet';
import { ReportSheet } from './ReportSheet';

interface ContentMenuProps extends SheetControl {
  league: League;
  content: ContentReference;
  /** Shown above the actions. */
  children?: ReactNode;
}

/** The moderation actions for `content` that the viewer's role allows, each with its confirmation. */
export function ContentMenu({ league, content, ...sheetProps }: ContentMenuProps): ReactElement {
  const leagueId = league.id;
  const { type, authorId } = content;
  const viewerId = useViewerId();
  const [blockUser] = useBlockUserMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [chosenAction, setChosenAction] = useState<ModerationAction | null>(null);
  const authorName = authorId ? getMemberIdentity(league, authorId).name : 'Rafters';
  const isOwn = authorId === viewerId;

  const appearances: Record<ModerationAction, Omit<SheetAction, 'onPress'>> = {
    delete: { label: `Delete ${type}`, icon: Trash, isDestructive: true },
    remove: { label: `Remove ${type}`, icon: Trash, isDestructive: true },
    report: { label: `Report ${type}`, icon: Flag },
    block: { label: `Block ${authorName}`, icon: Ban },
    removeMember: { label: `Remove ${authorName} from the league`, icon: UserX, isDestructive: true },
  };
  const actions = listModerationActions(league, viewerId, authorId).map(action => ({
    ...appearances[action],
    onPress: () => setChosenAction(action),
  }));
  const getSheetControl = (action: ModerationAction): SheetControl => ({
    isOpen: chosenAction === action,
    onClose: () => setChosenAction(null),
  });

  return (
    <>
      <ActionSheet
        title={isOwn ? `Your ${type}` : `${capitalize(type)} by ${authorName}`}
        actions={actions}
        {...sheetProps}
      />
      <RemoveContentSheet
        leagueId={leagueId}
        content={content}
        isOwn={isOwn}
        {...getSheetControl(isOwn ? 'delete' : 'remove')}
      />
      <ReportSheet leagueId={leagueId} content={content} {...getSheetControl('report')} />
      {authorId ? (
        <>
          <ConfirmActionSheet
            title={`Block ${authorName}?`}
            message="You won't see their posts, comments or messages in any league, and they won't be told. You can unblock them in Settings."
            actionLabel="Block"
            successMessage={`${authorName} blocked`}
            runMutation={() => blockUser({ leagueId, userId: authorId })}
            {...getSheetControl('block')}
          />
          <ConfirmActionSheet
            title={`Remove ${authorName}?`}
            message="They lose access to the league at once, and their team can be claimed again. The invite code changes so that they can't rejoin with it."
            actionLabel="Remove member"
            successMessage={`${authorName} removed`}
            runMutation={() => removeMember({ leagueId, userId: authorId })}
            {...getSheetControl('removeMember')}
          />
        </>
      ) : null}
    </>
  );
}
