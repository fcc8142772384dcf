import type { RecordMark } from '@rafters/contracts/autoPosts';
import { formatRecordValue, RECORD_DEFINITIONS, type RecordKey } from '@rafters/contracts/records';
import { compact, uniqBy } from 'es-toolkit';
import type { Context } from '../../../context';
import { postBrokenRecord } from '../../feed/autoPosts';
import { listBrokenRecords, type BrokenRecord } from './brokenRecords';
import type { VaultSummary } from './queries';

/** A post links its holders, so it omits a typed-in name that has no manager. */
function toRecordMark(recordKey: RecordKey, entries: BrokenRecord['entries']): RecordMark {
  const managers = entries.flatMap(({ holder: { managerId, name, avatarUrl, colorIndex = 0 } }) =>
    managerId ? { managerId, name, avatarUrl, colorIndex } : [],
  );
  return {
    valueText: formatRecordValue(recordKey, entries[0].value),
    holders: uniqBy(managers, manager => manager.managerId),
  };
}

/** Posts the records that a newly finalised week broke. Added history, merges and corrections finalise no week. */
export async function announceBrokenRecords(
  context: Context,
  leagueId: string,
  previous: VaultSummary,
  { records, latestWeekKey }: VaultSummary,
): Promise<void> {
  if (latestWeekKey <= previous.latestWeekKey) return;
  const currentYear = Math.floor(latestWeekKey / 100);
  for (const { recordKey, entries, previousEntries } of listBrokenRecords(
    previous.records,
    records,
    currentYear,
  )) {
    await postBrokenRecord(context, leagueId, `record:${recordKey}:${latestWeekKey}`, {
      title: RECORD_DEFINITIONS[recordKey].title,
      detail: compact([entries[0].player?.name, entries[0].period]).join(' · '),
      ...toRecordMark(recordKey, entries),
      previous: toRecordMark(recordKey, previousEntries),
    });
  }
}
