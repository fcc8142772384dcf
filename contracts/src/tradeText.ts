import type { Asset, PickAsset, TradeSummary } from './trades';

/** Returns "2027 1st". */
export function describePick({ year, round }: PickAsset): string {
  const suffix = (Math.floor(round / 10) !== 1 && ['th', 'st', 'nd', 'rd'][round % 10]) || 'th';
  return `${year} ${round}${suffix}`;
}

function describeAsset(asset: Asset): string {
  if (asset.kind === 'player') return asset.player.name;
  if (asset.kind === 'budget') return `$${asset.amount} FAAB`;
  return asset.player ? `${describePick(asset)} (${asset.player.name})` : describePick(asset);
}

/** Returns "Puka Nacua, 2027 3rd, $20 FAAB". */
export function describeAssets(assets: Asset[]): string {
  return assets.map(describeAsset).join(', ') || 'Nothing';
}

/** Returns one sentence for each side, for captions and notifications. */
export function describeTrade({ sides }: Pick<TradeSummary, 'sides'>): string {
  return sides.map(side => `${side.name} get ${describeAssets(side.assets)} (${side.grade}).`).join(' ');
}
