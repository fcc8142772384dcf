import type { Position, RosterSlot } from '@rafters/contracts/football';

/** Starting slots by `lineupSlotId`, in the order in which a lineup shows them. */
export const STARTING_SLOTS = new Map<number, RosterSlot>([
  [0, { name: 'QB', positions: ['QB'] }],
  [1, { name: 'TQB', positions: [] }],
  [2, { name: 'RB', positions: ['RB'] }],
  [4, { name: 'WR', positions: ['WR'] }],
  [6, { name: 'TE', positions: ['TE'] }],
  [3, { name: 'W/R', positions: ['RB', 'WR'] }],
  [5, { name: 'W/T', positions: ['WR', 'TE'] }],
  [23, { name: 'FLEX', positions: ['RB', 'WR', 'TE'] }],
  [7, { name: 'SFLEX', positions: ['QB', 'RB', 'WR', 'TE'] }],
  [25, { name: 'ROOK', positions: [] }],
  [17, { name: 'K', positions: ['K'] }],
  [16, { name: 'DEF', positions: ['DEF'] }],
  [8, { name: 'DT', positions: ['DL'] }],
  [9, { name: 'DE', positions: ['DL'] }],
  [11, { name: 'DL', positions: ['DL'] }],
  [24, { name: 'EDGE', positions: ['DL', 'LB'] }],
  [10, { name: 'LB', positions: ['LB'] }],
  [12, { name: 'CB', positions: ['DB'] }],
  [13, { name: 'S', positions: ['DB'] }],
  [14, { name: 'DB', positions: ['DB'] }],
  [15, { name: 'IDP', positions: ['DL', 'LB', 'DB'] }],
  [18, { name: 'P', positions: [] }],
  [19, { name: 'HC', positions: [] }],
]);

/** The bench and injured reserve. */
export const RESERVE_SLOT_IDS = [20, 21];

/** By `defaultPositionId`, which is numbered differently from the slots. */
export const POSITIONS_BY_ID: Record<number, Position> = {
  1: 'QB',
  2: 'RB',
  3: 'WR',
  4: 'TE',
  5: 'K',
  9: 'DL',
  10: 'DL',
  11: 'LB',
  12: 'DB',
  13: 'DB',
  16: 'DEF',
};

/** By `proTeamId`. */
// prettier-ignore
export const NFL_TEAMS_BY_ID: Record<number, string> = {
  1: 'ATL', 2: 'BUF', 3: 'CHI', 4: 'CIN', 5: 'CLE', 6: 'DAL', 7: 'DEN', 8: 'DET',
  9: 'GB', 10: 'TEN', 11: 'IND', 12: 'KC', 13: 'LV', 14: 'LAR', 15: 'MIA', 16: 'MIN',
  17: 'NE', 18: 'NO', 19: 'NYG', 20: 'NYJ', 21: 'PHI', 22: 'ARI', 23: 'PIT', 24: 'LAC',
  25: 'SF', 26: 'SEA', 27: 'TB', 28: 'WAS', 29: 'CAR', 30: 'JAX', 33: 'BAL', 34: 'HOU',
};
