import type { ImageSource } from '@rafters/contracts/images';
import type { League } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Photo } from '../../components/Image/Photo';
import { Card } from '../../components/Layout/Card';
import { RowText } from '../../components/Layout/Row';
import { LinkedText } from '../../components/Text/LinkedText';
import { AuthorLink } from '../../components/Thread/AuthorLink';
import { TimeAgo } from '../../components/Thread/TimeAgo';
import { getMemberIdentity } from '../../utils/members';
import type { CommonPostCardProps } from './postCardProps';

/** A longer text is cut off in the feed, and complete on its own screen. */
const FEED_LINE_COUNT = 12;

interface MemberPostCardProps extends CommonPostCardProps {
  league: League;
  authorId: string | null;
  body: string;
  image: ImageSource | null;
}

export function MemberPostCard({
  league,
  authorId,
  createdAt,
  body,
  image,
  onOpen,
  menuButton,
  footer,
  children,
}: MemberPostCardProps): ReactElement {
  const author = getMemberIdentity(league, authorId);
  const authorNote = author.isCommissioner ? 'Commissioner' : author.displayName;

  return (
    <Card>
      <View className="-my-1 flex-row">
        <AuthorLink
          leagueId={league.id}
          author={author}
          className="min-h-11 flex-1 flex-row items-center gap-2.5"
        >
          <Avatar subject={author} />
          <RowText
            title={author.name}
            subtitle={
              <>
                {authorNote && `${authorNote} · `}
                <TimeAgo time={createdAt} />
              </>
            }
          />
        </AuthorLink>
        {menuButton}
      </View>
      {body ? (
        <LinkedText
          onPress={onOpen}
          suppressHighlighting
          selectable={!onOpen}
          numberOfLines={onOpen && FEED_LINE_COUNT}
        >
          {body}
        </LinkedText>
      ) : null}
      {image && <Photo image={image} />}
      {children}
      {footer ? <View className="-mb-2.5 -mt-1.5">{footer}</View> : null}
    </Card>
  );
}
