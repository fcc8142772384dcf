import type { RosterSlot } from '@rafters/contracts/football';
import { round } from 'es-toolkit';
import type { LineupEntryData } from '../seasonData';
import { RESERVE_SLOT_IDS, STARTING_SLOTS } from './idTables';
import type { EspnLeagueSettings, EspnRosterEntry } from './responses';

/** Returns the `lineupSlotId` of each starting slot. */
function listSlotIds({ settings }: EspnLeagueSettings): number[] {
  return [...STARTING_SLOTS.keys()].flatMap(slotId =>
    Array<number>(settings.rosterSettings.lineupSlotCounts[slotId] ?? 0).fill(slotId),
  );
}

export function mapRosterSlots(league: EspnLeagueSettings): RosterSlot[] {
  return listSlotIds(league).flatMap(slotId => STARTING_SLOTS.get(slotId) ?? []);
}

export function mapLineup(league: EspnLeagueSettings, entries: EspnRosterEntry[]): LineupEntryData[] {
  const openSlotIds: (number | null)[] = listSlotIds(league);
  return entries.map(({ playerId, lineupSlotId, playerPoolEntry }) => {
    const slotIndex = openSlotIds.indexOf(lineupSlotId);
    if (slotIndex >= 0) openSlotIds[slotIndex] = null;
    return {
      playerId,
      points: round(playerPoolEntry.appliedStatTotal, 2),
      isStarter: !RESERVE_SLOT_IDS.includes(lineupSlotId),
      slotIndex: slotIndex >= 0 ? slotIndex : null,
    };
  });
}
