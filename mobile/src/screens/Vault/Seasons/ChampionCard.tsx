import type { VaultSeason } from '@rafters/contracts/vault';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glow } from '../../../components/Artwork/Glow';
import { SummaryCard } from '../../../components/Layout/Card';
import { StatColumns } from '../../../components/Layout/StatColumns';
import { AppText } from '../../../components/Text/AppText';
import { Icon } from '../../../components/Text/Icon';
import { formatNumber, formatOrdinal, formatRecord } from '../../../utils/formatNumber';
import { SeasonBannerArtwork } from '../SeasonBannerArtwork';
import { describeFinal, findStanding, getSeasonBanner } from './seasonFinalists';

const BANNER_WIDTH = 104;
const LONG_NAME_LENGTH = 20;

/** Leads a season's screen and the offseason feed, and is the banner's share image. */
export function ChampionCard({ season }: { season: VaultSeason }): ReactElement {
  const banner = getSeasonBanner(season);
  const standing = season.isManual ? null : findStanding(season, season.championTeamId);
  const name = banner.champion?.name ?? (banner.isComplete ? 'Not on file' : 'To be decided');

  return (
    <SummaryCard tone={banner.champion ? 'gold' : 'violet'}>
      <Glow color="highlight" centerX={0.2} centerY={0.1} radiusX={0.5} radiusY={0.8} opacity={0.14} />
      <View className="flex-row items-center gap-3">
        {/* The negative margin hangs the banner from the card's top edge. */}
        <View className="-mt-4 ml-1.5 self-start">
          <SeasonBannerArtwork banner={banner} width={BANNER_WIDTH} />
        </View>
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Crown} size={16} color="highlightText" />
            <AppText variant="label" color="highlightText">
              {season.year} champion
            </AppText>
          </View>
          <AppText
            variant={name.length > LONG_NAME_LENGTH ? 'figure' : 'figureLarge'}
            numberOfLines={3}
            adjustsFontSizeToFit
            className="uppercase"
          >
            {name}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={3}>
            {describeFinal(season)}
          </AppText>
        </View>
      </View>
      {standing && (
        <StatColumns
          stats={[
            { label: 'Record', value: formatRecord(standing), color: 'highlightText' },
            { label: 'Points', value: formatNumber(standing.pointsFor, 1) },
            { label: 'Reg. season', value: formatOrdinal(standing.standingRank) },
          ]}
        />
      )}
    </SummaryCard>
  );
}
