import { PLATFORM_NAMES } from '@rafters/contracts/linking';
import type { SeasonImport } from '@rafters/contracts/sync';
import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { SummaryCard } from '../../components/Layout/Card';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { AppText } from '../../components/Text/AppText';
import { useRemoveEarlierSeasonsMutation } from '../../store/api/linkingApi';
import { formatCount } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';
import { countImportedSeasons } from './ImportSummary';

interface HistoryProps {
  leagueId: string;
  /** Newest first. */
  seasons: SeasonImport[];
}

function formatYears(seasons: SeasonImport[]): string {
  const years = seasons.map(season => season.year);
  return years.length > 1 ? `${Math.min(...years)}–${Math.max(...years)}` : years.join();
}

function EarlierSeasonActions({ leagueId, seasons }: HistoryProps): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeEarlierSeasons, removal] = useRemoveEarlierSeasonsMutation();
  const beforeYear = Math.max(...seasons.map(season => season.year)) + 1;

  async function confirmRemoval(): Promise<void> {
    const { error } = await removeEarlierSeasons({ leagueId });
    if (!error) setIsConfirming(false);
  }

  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      {countImportedSeasons(seasons) < seasons.length && (
        <Button
          size="small"
          label="View import"
          onPress={() => navigation.navigate('EarlierSeasonsProgress', { leagueId, beforeYear })}
        />
      )}
      <Button
        size="small"
        variant="secondary"
        label={`Remove ${formatYears(seasons)}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={`Remove ${formatYears(seasons)}?`}
        message="Their scores, trades and records leave Rafters for every member, with any corrections you made to them. You can import them again later."
        action={{ label: 'Remove seasons', isLoading: removal.isLoading, onPress: confirmRemoval }}
        error={removal.error}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** The years that each connected platform contributes. */
export function HistorySources({ leagueId, seasons }: HistoryProps): ReactElement {
  const earlierSeasons = seasons.filter(season => season.connectionId !== seasons[0]?.connectionId);
  return (
    <>
      <SummaryCard>
        <View className="gap-1">
          <AppText variant="label" color="highlightText">
            Your history so far
          </AppText>
          {uniqBy(seasons, season => season.connectionId).map(({ connectionId, platform }) => {
            const connectionSeasons = seasons.filter(season => season.connectionId === connectionId);
            return (
              <View key={connectionId} className="flex-row items-center justify-between gap-3">
                <AppText variant="figureLarge">{formatYears(connectionSeasons)}</AppText>
                <AppText variant="caption" color="foregroundSecondary" className="shrink text-right">
                  {joinDetails(
                    PLATFORM_NAMES[platform],
                    formatCount(countImportedSeasons(connectionSeasons), 'season'),
                  )}
                </AppText>
              </View>
            );
          })}
        </View>
      </SummaryCard>
      {earlierSeasons.length > 0 && <EarlierSeasonActions leagueId={leagueId} seasons={earlierSeasons} />}
    </>
  );
}
