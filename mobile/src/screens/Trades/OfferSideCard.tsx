import type { ValuedRoster } from '@rafters/contracts/trades';
import { describeAssets } from '@rafters/contracts/tradeText';
import { xor } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { ListCard } from '../../components/Layout/Card';
import { Row, RowText } from '../../components/Layout/Row';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { RosterAssetRow } from '../../components/Trade/RosterAssetRow';
import { formatNumber } from '../../utils/formatNumber';
import { AssetPickerSheet } from './AssetPickerSheet';
import type { OfferSelection, OfferSide } from './tradeOffer';

interface OfferSideCardProps {
  leagueId: string;
  side: OfferSide;
  /** The teams that this side can switch to. */
  rosters: ValuedRoster[];
  onChange: (selection: OfferSelection) => void;
}

export function OfferSideCard({ leagueId, side, rosters, onChange }: OfferSideCardProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'team' | 'assets' | null>(null);
  const { team, sentAssets, result } = side;
  const sentAssetIds = sentAssets.map(asset => asset.id);

  function toggleAsset(assetId: string): void {
    onChange({ managerId: team.managerId, sentAssetIds: xor(sentAssetIds, [assetId]) });
  }

  function selectTeam(managerId: string): void {
    if (managerId !== team.managerId) onChange({ managerId, sentAssetIds: [] });
  }

  return (
    <ListCard>
      <Row aria-label={`Change team: ${team.name}`} onPress={() => setOpenSheet('team')}>
        <Avatar subject={team} />
        <RowText title={team.name} subtitle={`Sending ${formatNumber(result?.given ?? 0)} in value`} />
        <Icon icon={ChevronDown} size={18} color="foregroundMuted" />
      </Row>
      {sentAssets.map(asset => (
        <View key={asset.id} className="flex-row">
          <View className="flex-1">
            <RosterAssetRow leagueId={leagueId} asset={asset} />
          </View>
          <Touchable
            aria-label={`Remove ${describeAssets([asset])}`}
            haptic="removal"
            onPress={() => toggleAsset(asset.id)}
            className="w-11 items-center justify-center border-b border-outline"
          >
            <Icon icon={X} size={18} color="foregroundMuted" />
          </Touchable>
        </View>
      ))}
      <Row aria-label={`Add from ${team.name}`} haptic="selection" onPress={() => setOpenSheet('assets')}>
        <View className="w-9 items-center">
          <Icon icon={CirclePlus} size={24} color="primaryText" />
        </View>
        <AppText variant="row" color="primaryText">
          {team.assets.some(asset => asset.kind === 'pick') ? 'Add players or picks' : 'Add players'}
        </AppText>
      </Row>

      <OptionSheet
        title="Team"
        isOpen={openSheet === 'team'}
        onClose={() => setOpenSheet(null)}
        options={rosters.map(roster => ({
          value: roster.managerId,
          label: roster.name,
          leading: <Avatar subject={roster} size={32} />,
        }))}
        value={team.managerId}
        onChange={selectTeam}
      />
      <AssetPickerSheet
        isOpen={openSheet === 'assets'}
        onClose={() => setOpenSheet(null)}
        roster={team}
        checkedIds={sentAssetIds}
        onToggle={toggleAsset}
      />
    </ListCard>
  );
}
