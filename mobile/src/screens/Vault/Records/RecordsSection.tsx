import type { League } from '@rafters/contracts/leagues';
import {
  formatRecordValue,
  RECORD_DEFINITIONS,
  type LeagueRecord,
  type RecordKey,
} from '@rafters/contracts/records';
import { useNavigation } from '@react-navigation/native';
import { groupBy, uniq } from 'es-toolkit';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Touchable } from '../../../components/Button/Touchable';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { ListCard, SummaryCard } from '../../../components/Layout/Card';
import { HeaderRow } from '../../../components/Layout/Row';
import { ExplanationLink } from '../../../components/Sheet/ExplanationLink';
import { AppText } from '../../../components/Text/AppText';
import { Icon } from '../../../components/Text/Icon';
import { describeHolders, getEntryName, RECORD_DISPLAYS, RECORD_EXPLANATIONS } from './recordDisplay';
import { RecordRow } from './RecordRow';

interface RecordItemProps {
  record: LeagueRecord;
  onPress: () => void;
}

function FeaturedRecord({ record: { recordKey, entries }, onPress }: RecordItemProps): ReactElement | null {
  const [entry] = entries;
  if (!entry) return null;
  return (
    <Touchable onPress={onPress}>
      <SummaryCard tone="gold" className="flex-row items-center">
        <Icon icon={RECORD_DISPLAYS[recordKey].icon} size={26} color="highlightText" />
        <View className="flex-1">
          <AppText variant="label" color="highlightText" numberOfLines={1}>
            {RECORD_DEFINITIONS[recordKey].title} ever
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {uniq(entries.map(getEntryName)).join(' and ')}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
            {entries.map(({ period }) => period).join(', ')}
          </AppText>
        </View>
        <AppText variant="figureHuge" color="highlightText">
          {formatRecordValue(recordKey, entry.value)}
        </AppText>
      </SummaryCard>
    </Touchable>
  );
}

export function RecordsSection({
  league,
  records,
}: {
  league: League;
  records: LeagueRecord[];
}): ReactElement {
  const navigation = useNavigation();
  const leagueId = league.id;
  const [featuredRecord, ...otherRecords] = records;
  if (!featuredRecord)
    return (
      <EmptyState
        icon={Trophy}
        title="Every record is up for grabs"
        message="The record book opens once the first week is final."
      />
    );

  const openRecord = (recordKey: RecordKey): void =>
    navigation.navigate('VaultRecord', { leagueId, recordKey });
  const recordsByCategory = groupBy(otherRecords, record => RECORD_DEFINITIONS[record.recordKey].category);

  return (
    <>
      <FeaturedRecord record={featuredRecord} onPress={() => openRecord(featuredRecord.recordKey)} />
      {Object.entries(recordsByCategory).map(([category, categoryRecords]) => (
        <ListCard key={category}>
          <HeaderRow title={`${category} records`} />
          {categoryRecords.map(({ recordKey, entries }) => (
            <RecordRow
              key={recordKey}
              recordKey={recordKey}
              subtitle={describeHolders(entries)}
              value={entries[0]?.value ?? 0}
              onPress={() => openRecord(recordKey)}
            />
          ))}
        </ListCard>
      ))}
      {league.role === 'commissioner' && (
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label="Add a past season"
          onPress={() => navigation.navigate('ManualSeasonEditor', { leagueId })}
        />
      )}
      <ExplanationLink title="How records are counted" explanations={RECORD_EXPLANATIONS} />
    </>
  );
}
