import { INVITE_LINK_PREFIX, type League } from '@rafters/contracts/leagues';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useServices } from '../../services/servicesContext';
import { formatInviteCode } from '../../utils/formatText';
import { Button } from '../Button/Button';
import { SummaryCard } from '../Layout/Card';
import { AppText } from '../Text/AppText';
import { Sheet, type SheetControl } from './Sheet';

export function InviteSheet({ league, ...sheetProps }: SheetControl & { league: League }): ReactElement {
  const { sharing } = useServices();
  const code = formatInviteCode(league.inviteCode);
  const invitation = `Join ${league.name} on Rafters with the invite code ${code}: ${INVITE_LINK_PREFIX}${league.inviteCode}`;

  return (
    <Sheet title="Invite league mates" {...sheetProps}>
      <AppText color="foregroundSecondary">
        Anyone with this code can claim a team that is still free.
      </AppText>
      <SummaryCard tone="gold" className="items-center">
        <AppText variant="figureHuge" color="highlightText" selectable className="tracking-[3px]">
          {code}
        </AppText>
      </SummaryCard>
      <Button label="Share invite" icon={Share} onPress={() => sharing.shareText(invitation)} />
    </Sheet>
  );
}
