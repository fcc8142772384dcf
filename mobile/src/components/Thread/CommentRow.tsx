import type { League } from '@rafters/contracts/leagues';
import type { Comment } from '@rafters/contracts/threads';
import { useRecyclingState } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { getMemberIdentity } from '../../utils/members';
import { Avatar } from '../Avatar/Avatar';
import type { ContentReference } from '../Moderation/moderationActions';
import { AppText } from '../Text/AppText';
import { LinkedText } from '../Text/LinkedText';
import { AuthorLink } from './AuthorLink';
import { InlineIconButton } from './InlineIconButton';
import { ReactionChips } from './ReactionChips';
import { ReactionPicker } from './ReactionPicker';
import { TimeAgo } from './TimeAgo';

interface CommentLayoutProps {
  league: League;
  authorId: string | null;
  createdAt: string;
  buttons?: ReactNode;
  children: ReactNode;
}

export function CommentLayout({
  league,
  authorId,
  createdAt,
  buttons,
  children,
}: CommentLayoutProps): ReactElement {
  const author = getMemberIdentity(league, authorId);
  return (
    <View className="flex-row items-start px-4 pb-1">
      <AuthorLink leagueId={league.id} author={author} aria-label={author.name} className="pr-3 pt-3">
        <Avatar subject={author} size={32} />
      </AuthorLink>
      <View className="flex-1">
        {/* The negative margin lets the text start inside the buttons' touch targets. */}
        <View className="-mb-3 min-h-11 flex-row items-center">
          <AppText variant="control" numberOfLines={1} className="shrink">
            {author.name}
          </AppText>
          <AppText
            variant="caption"
            color="foregroundSecondary"
            numberOfLines={1}
            className="shrink-0 grow pl-1"
          >
            · <TimeAgo time={createdAt} />
          </AppText>
          {buttons}
        </View>
        {children}
      </View>
    </View>
  );
}

interface CommentRowProps {
  league: League;
  comment: Comment;
  isBlocked: boolean;
  onOpenMenu: (content: ContentReference) => void;
}

export const CommentRow = memo(function CommentRow({
  league,
  comment,
  isBlocked,
  onOpenMenu,
}: CommentRowProps) {
  const { id, authorId, createdAt, body, reactions, isRemoved } = comment;
  const [isPickerOpen, setIsPickerOpen] = useRecyclingState(false, [id]);
  const target = { league, targetId: id, reactions };

  if (isRemoved || isBlocked) {
    return (
      <CommentLayout league={league} authorId={authorId} createdAt={createdAt}>
        <AppText color="foregroundMuted">{isRemoved ? 'Removed' : 'You blocked this member'}</AppText>
      </CommentLayout>
    );
  }

  const buttons = (
    <>
      <InlineIconButton
        icon={SmilePlus}
        label="React to comment"
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      <InlineIconButton
        icon={Ellipsis}
        label="Comment options"
        onPress={() => onOpenMenu({ type: 'comment', id, authorId })}
      />
    </>
  );
  return (
    <CommentLayout league={league} authorId={authorId} createdAt={createdAt} buttons={buttons}>
      <LinkedText suppressHighlighting onLongPress={() => setIsPickerOpen(true)}>
        {body}
      </LinkedText>
      {reactions.length > 0 && (
        <View className="-mb-2 flex-row flex-wrap">
          <ReactionChips {...target} />
        </View>
      )}
      {isPickerOpen && <ReactionPicker {...target} onPick={() => setIsPickerOpen(false)} />}
    </CommentLayout>
  );
});
