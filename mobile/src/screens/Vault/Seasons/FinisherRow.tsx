import type { WinLossRecord } from '@rafters/contracts/leagues';
import type { Holder } from '@rafters/contracts/records';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Row, RowText } from '../../../components/Layout/Row';
import { AppText } from '../../../components/Text/AppText';
import { useLeagueLinks } from '../../../navigation/useLeagueLinks';
import { formatRecord } from '../../../utils/formatNumber';

interface FinisherRowProps {
  leagueId: string;
  /** Such as "Runner-up". */
  label: string;
  holder: Holder;
  record?: WinLossRecord;
}

export function FinisherRow({ leagueId, label, holder, record }: FinisherRowProps): ReactElement {
  const { openManager } = useLeagueLinks(leagueId);
  const { managerId } = holder;
  return (
    <Row onPress={managerId ? () => openManager(managerId) : undefined}>
      <Avatar subject={holder} />
      <RowText title={holder.name} subtitle={label} subtitleColor="primaryText" />
      {record && <AppText variant="figure">{formatRecord(record)}</AppText>}
    </Row>
  );
}
