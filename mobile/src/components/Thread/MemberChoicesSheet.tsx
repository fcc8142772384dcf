import type { League } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { getMemberIdentity } from '../../utils/members';
import { Avatar } from '../Avatar/Avatar';
import { ListCard } from '../Layout/Card';
import { ColumnLabel, HeaderRow, Row, RowText } from '../Layout/Row';
import { Sheet, type SheetControl } from '../Sheet/Sheet';

/** A reaction or a poll option, and the users who chose it. */
export interface MemberChoice {
  label: string;
  userIds: string[];
}

interface MemberChoicesSheetProps extends SheetControl {
  title: string;
  league: League;
  choices: MemberChoice[];
}

function ChoiceCard({ league, choice }: { league: League; choice: MemberChoice }): ReactElement {
  return (
    <ListCard>
      <HeaderRow title={choice.label}>
        <ColumnLabel>{String(choice.userIds.length)}</ColumnLabel>
      </HeaderRow>
      {choice.userIds.map(userId => {
        const member = getMemberIdentity(league, userId);
        return (
          <Row key={userId}>
            <Avatar subject={member} size={32} />
            <RowText title={member.name} subtitle={member.managerId && member.displayName} />
          </Row>
        );
      })}
    </ListCard>
  );
}

export function MemberChoicesSheet({
  league,
  choices,
  ...sheetProps
}: MemberChoicesSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {choices
        .filter(choice => choice.userIds.length > 0)
        .map(choice => (
          <ChoiceCard key={choice.label} league={league} choice={choice} />
        ))}
    </Sheet>
  );
}
