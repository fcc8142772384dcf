import type { RosterAsset } from '@rafters/contracts/trades';
import type { ReactElement } from 'react';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatNumber } from '../../utils/formatNumber';
import { Row } from '../Layout/Row';
import { AppText } from '../Text/AppText';
import { AssetIdentity } from './AssetIdentity';

export function RosterAssetRow({ leagueId, asset }: { leagueId: string; asset: RosterAsset }): ReactElement {
  const { openPlayer } = useLeagueLinks(leagueId);
  const { player } = asset;
  return (
    <Row onPress={player ? () => openPlayer(player.playerId) : undefined}>
      <AssetIdentity asset={asset} />
      <AppText variant="figure">{formatNumber(asset.valueNow)}</AppText>
    </Row>
  );
}
