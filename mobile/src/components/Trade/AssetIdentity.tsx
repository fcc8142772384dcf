import type { Asset } from '@rafters/contracts/trades';
import { describePick } from '@rafters/contracts/tradeText';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Jersey } from '../Avatar/Jersey';
import { AppText } from '../Text/AppText';
import { PositionLabel } from '../Text/PositionLabel';

function getTitle(asset: Asset): string {
  if (asset.kind === 'budget') return `$${asset.amount} FAAB`;
  if (asset.kind === 'player') return asset.player.name;
  return asset.player?.name ?? `${describePick(asset)} round`;
}

function describeOrigin(asset: Asset): string | null {
  if (asset.kind === 'player') return null;
  if (asset.kind === 'budget') return 'Waiver budget';
  if (asset.player) return `Was a ${describePick(asset)}`;
  return asset.originalTeamName ? `${asset.originalTeamName} pick` : 'Draft pick';
}

function AssetPicture({ asset }: { asset: Asset }): ReactElement {
  if (asset.player) return <Jersey player={asset.player} />;
  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center rounded-[11px] border border-outlineEmphasis bg-cardRaised"
    >
      <AppText variant="figureSmall" color="primaryText" allowFontScaling={false}>
        {asset.kind === 'pick' ? `R${asset.round}` : '$'}
      </AppText>
    </View>
  );
}

interface AssetIdentityProps {
  asset: Asset;
  /** Follows a player's position. The default is his NFL team. */
  detail?: string;
  /** An extra last line. */
  note?: string;
}

/** The picture and text that start an asset's `Row`. */
export function AssetIdentity({ asset, detail, note }: AssetIdentityProps): ReactElement {
  const origin = describeOrigin(asset);
  return (
    <>
      <AssetPicture asset={asset} />
      <View className="flex-1">
        <AppText variant="row" numberOfLines={2}>
          {getTitle(asset)}
        </AppText>
        {asset.player && (
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
            <PositionLabel position={asset.player.position} /> {detail ?? asset.player.nflTeam}
          </AppText>
        )}
        {origin ? (
          <AppText
            variant="caption"
            color={asset.player ? 'primaryText' : 'foregroundSecondary'}
            numberOfLines={1}
          >
            {origin}
          </AppText>
        ) : null}
        {note ? (
          <AppText variant="caption" color="foregroundMuted" numberOfLines={1}>
            {note}
          </AppText>
        ) : null}
      </View>
    </>
  );
}
