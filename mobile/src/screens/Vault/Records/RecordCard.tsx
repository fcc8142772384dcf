import {
  formatRecordValue,
  RECORD_DEFINITIONS,
  type RecordEntry,
  type RecordKey,
} from '@rafters/contracts/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glow } from '../../../components/Artwork/Glow';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Jersey } from '../../../components/Avatar/Jersey';
import { SummaryCard } from '../../../components/Layout/Card';
import { AppText } from '../../../components/Text/AppText';
import { Icon } from '../../../components/Text/Icon';
import { describeEntry, getEntryName, RECORD_DISPLAYS } from './recordDisplay';

const MAX_VISIBLE_HOLDER_COUNT = 3;

interface RecordCardProps {
  recordKey: RecordKey;
  value: number;
  holderEntries: RecordEntry[];
}

export function EntryPicture({ entry, size }: { entry: RecordEntry; size?: number }): ReactElement {
  return entry.player ? (
    <Jersey player={entry.player} size={size} />
  ) : (
    <Avatar subject={entry.holder} size={size} />
  );
}

/** Leads the record's screen, and is its share image. */
export function RecordCard({ recordKey, value, holderEntries }: RecordCardProps): ReactElement {
  const hiddenCount = holderEntries.length - MAX_VISIBLE_HOLDER_COUNT;
  return (
    <SummaryCard tone="gold" className="items-center">
      <Glow color="highlight" centerX={0.5} centerY={0.3} radiusX={0.5} radiusY={0.5} opacity={0.16} />
      <View className="items-center">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={RECORD_DISPLAYS[recordKey].icon} size={16} color="highlightText" />
          <AppText variant="label" color="highlightText">
            {RECORD_DEFINITIONS[recordKey].title}
          </AppText>
        </View>
        <AppText variant="wordmark" color="highlightText">
          {formatRecordValue(recordKey, value)}
        </AppText>
      </View>
      <View className="max-w-full gap-2">
        {holderEntries.slice(0, MAX_VISIBLE_HOLDER_COUNT).map((entry, index) => (
          <View key={index} className="flex-row items-center gap-2.5">
            <EntryPicture entry={entry} size={40} />
            <View className="shrink">
              <AppText variant="bodyStrong" numberOfLines={1}>
                {getEntryName(entry)}
              </AppText>
              <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
                {describeEntry(entry)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      {hiddenCount > 0 && (
        <AppText variant="caption" color="foregroundSecondary">
          and {hiddenCount} more
        </AppText>
      )}
    </SummaryCard>
  );
}
