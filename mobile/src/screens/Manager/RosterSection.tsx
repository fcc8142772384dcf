import type { RosterAsset } from '@rafters/contracts/trades';
import { StackActions, useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import Scale from 'lucide-react-native/icons/scale';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ListCard } from '../../components/Layout/Card';
import { ColumnLabel, HeaderRow } from '../../components/Layout/Row';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { RosterAssetRow } from '../../components/Trade/RosterAssetRow';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { formatNumber } from '../../utils/formatNumber';
import { ManagerCard } from './ManagerCard';
import type { SectionProps } from './sectionProps';

interface AssetCardProps {
  leagueId: string;
  title: string;
  assets: RosterAsset[];
}

function AssetCard({ leagueId, title, assets }: AssetCardProps): ReactElement | null {
  if (assets.length === 0) return null;
  return (
    <ListCard>
      <HeaderRow title={title}>
        <ColumnLabel>Value</ColumnLabel>
      </HeaderRow>
      {assets.map(asset => (
        <RosterAssetRow key={asset.id} leagueId={leagueId} asset={asset} />
      ))}
    </ListCard>
  );
}

export function RosterSection({ leagueId, profile, refreshControl }: SectionProps): ReactElement {
  const navigation = useNavigation();
  const isOwnRoster = useCachedLeague(leagueId)?.managerId === profile.managerId;
  const assets = profile.roster ?? [];
  const players = assets.filter(asset => asset.kind === 'player');
  const picks = assets.filter(asset => asset.kind === 'pick');
  const stats = [
    { label: 'Players', value: formatNumber(players.length) },
    ...(picks.length > 0 ? [{ label: 'Picks', value: formatNumber(picks.length) }] : []),
    { label: 'Total value', value: formatNumber(sumBy(assets, asset => asset.valueNow)) },
  ];

  function openCalculator(): void {
    const partnerManagerId = isOwnRoster ? undefined : profile.managerId;
    navigation.dispatch(StackActions.push('TradeCalculator', { leagueId, partnerManagerId }));
  }

  return (
    <ScrollContent refreshControl={refreshControl}>
      <ManagerCard profile={profile} stats={stats} />
      {assets.length > 0 ? (
        <Button label="Build a trade" icon={Scale} variant="secondary" onPress={openCalculator} />
      ) : (
        <EmptyState
          icon={Shirt}
          title="No roster"
          message={profile.roster ? 'Rosters fill after the draft.' : 'This manager has no team this season.'}
        />
      )}
      <AssetCard leagueId={leagueId} title="Players" assets={players} />
      <AssetCard leagueId={leagueId} title="Draft picks" assets={picks} />
    </ScrollContent>
  );
}
