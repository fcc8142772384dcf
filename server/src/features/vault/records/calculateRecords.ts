import { RECORD_KEYS, type LeagueRecord } from '@rafters/contracts/records';
import type { ManualRecord } from '@rafters/contracts/vault';
import type { Career } from '../careers';
import type { LeagueHistory } from '../history';
import { rankCandidates, type Candidate, type CandidatesByRecord } from './candidates';
import { listCareerCandidates } from './careerRecords';
import { listSeasonCandidates } from './seasonRecords';
import { listStreakCandidates } from './streakRecords';
import { listWeekCandidates } from './weekRecords';

interface RecordSources {
  history: LeagueHistory;
  careers: Career[];
  playerCandidates: CandidatesByRecord;
  manualRecords: ManualRecord[];
}

function toManualCandidate({ value, holder, year }: ManualRecord): Candidate {
  return { value, holder, year, period: String(year), note: 'Typed in' };
}

/** Returns the top ten of every record, in display order. A record that nobody holds has no entries. */
export function calculateRecords({
  history,
  careers,
  playerCandidates,
  manualRecords,
}: RecordSources): LeagueRecord[] {
  const candidates: CandidatesByRecord = {
    ...listWeekCandidates(history.games),
    ...listSeasonCandidates(history.teamSeasons, history.games),
    ...listCareerCandidates(history, careers),
    ...listStreakCandidates(careers),
    ...playerCandidates,
  };
  return RECORD_KEYS.map(recordKey => {
    const manualCandidates = manualRecords
      .filter(record => record.recordKey === recordKey)
      .map(toManualCandidate);
    return {
      recordKey,
      entries: rankCandidates(recordKey, manualCandidates.concat(candidates[recordKey] ?? [])),
    };
  });
}

/** Keeps each record's holders, and drops the records without any. */
export function selectRecordHolders(records: LeagueRecord[]): LeagueRecord[] {
  return records
    .map(({ recordKey, entries }) => ({ recordKey, entries: entries.filter(entry => entry.rank === 1) }))
    .filter(record => record.entries.length > 0);
}
