import { PLATFORM_NAMES } from '@rafters/contracts/linking';
import type { ImportProgress, SeasonImport } from '@rafters/contracts/sync';
import { meanBy, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Spinner } from '../../components/Feedback/Spinner';
import { SummaryCard } from '../../components/Layout/Card';
import { ProgressBar } from '../../components/Layout/ProgressBar';
import { AppText } from '../../components/Text/AppText';
import { formatCount } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';

/** A shorter import shows no estimate. */
const MIN_ESTIMATE_SECONDS = 20;

function formatTimeLeft(secondsLeft: number | null): string | null {
  if (secondsLeft === null || secondsLeft < MIN_ESTIMATE_SECONDS) return null;
  return secondsLeft < 60 ? 'Less than a minute left' : `About ${Math.round(secondsLeft / 60)} min left`;
}

export function countImportedSeasons(seasons: SeasonImport[]): number {
  return seasons.filter(season => season.state === 'imported').length;
}

export function ImportSummary({ league, seasons, secondsLeft }: ImportProgress): ReactElement {
  const isListingSeasons = league.syncState === 'syncing' && seasons.length === 0;
  return (
    <SummaryCard>
      <View className="flex-row items-center gap-3">
        <Avatar subject={league} size={52} />
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={1}>
            {league.name}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            {isListingSeasons
              ? 'Finding your seasons'
              : joinDetails(
                  PLATFORM_NAMES[seasons[0]?.platform ?? league.platform],
                  formatTimeLeft(secondsLeft),
                )}
          </AppText>
        </View>
        {isListingSeasons && <Spinner />}
      </View>
      {seasons.length > 0 && (
        <View className="gap-1.5">
          <View className="flex-row items-baseline gap-2">
            <AppText variant="figureHuge">{countImportedSeasons(seasons)}</AppText>
            <AppText
              variant="figure"
              color="foregroundSecondary"
              className="flex-1 uppercase"
            >{`of ${formatCount(seasons.length, 'season')}`}</AppText>
            <AppText variant="caption" color="foregroundSecondary">
              {formatCount(
                sumBy(seasons, season => season.tradeCount),
                'trade',
              )}
            </AppText>
          </View>
          <ProgressBar fraction={meanBy(seasons, season => season.progress)} />
        </View>
      )}
    </SummaryCard>
  );
}
