import type { League } from '@rafters/contracts/leagues';
import type { MemberPick } from '@rafters/contracts/picks';
import { orderBy, uniq } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Feedback/Banner';
import { ListCard } from '../../components/Layout/Card';
import { ColumnLabel, HeaderRow, RowText } from '../../components/Layout/Row';
import { Sheet, type SheetControl } from '../../components/Sheet/Sheet';
import { AppText } from '../../components/Text/AppText';
import { formatCount } from '../../utils/formatNumber';
import { MemberRow } from './MemberRow';

interface PicksSheetProps extends SheetControl {
  league: League;
  title: string;
  picks: MemberPick[];
  getChoiceLabel: (choice: string) => string;
}

/** Who picked what in a locked game or question, most popular choice first. */
export function PicksSheet({ league, picks, getChoiceLabel, ...sheetProps }: PicksSheetProps): ReactElement {
  const groups = uniq(picks.map(pick => pick.choice)).map(choice => ({
    choice,
    userIds: picks.filter(pick => pick.choice === choice).map(pick => pick.userId),
  }));

  return (
    <Sheet {...sheetProps}>
      <Banner icon={Lock} message="Pick locked">
        <AppText variant="caption" color="foregroundSecondary">
          {picks.length > 0 ? `${formatCount(picks.length, 'member')} picked` : 'Nobody picked'}
        </AppText>
      </Banner>
      {orderBy(groups, [group => group.userIds.length], ['desc']).map(({ choice, userIds }) => (
        <ListCard key={choice}>
          <HeaderRow title={getChoiceLabel(choice)}>
            <ColumnLabel>{formatCount(userIds.length, 'pick')}</ColumnLabel>
          </HeaderRow>
          {userIds.map(userId => (
            <MemberRow key={userId} league={league} userId={userId} onOpen={sheetProps.onClose}>
              {({ name, displayName }) => <RowText title={name} subtitle={displayName} />}
            </MemberRow>
          ))}
        </ListCard>
      ))}
    </Sheet>
  );
}
