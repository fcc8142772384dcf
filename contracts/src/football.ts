export const POSITIONS = ['QB', 'RB', 'WR', 'TE', 'K', 'DEF', 'DL', 'LB', 'DB'] as const;
export type Position = (typeof POSITIONS)[number];

/** One starting slot of a lineup, and the positions that can fill it. */
export interface RosterSlot {
  name: string;
  positions: Position[];
}

export interface PlayerSummary {
  playerId: string;
  name: string;
  /** Null for punters, head coaches and players that no catalogue lists. */
  position: Position | null;
  /** A key of `NFL_TEAMS`. */
  nflTeam: string | null;
  jerseyNumber: number | null;
}

export interface NflTeam {
  city: string;
  nickname: string;
}

export const NFL_TEAMS: Record<string, NflTeam> = {
  ARI: { city: 'Arizona', nickname: 'Cardinals' },
  ATL: { city: 'Atlanta', nickname: 'Falcons' },
  BAL: { city: 'Baltimore', nickname: 'Ravens' },
  BUF: { city: 'Buffalo', nickname: 'Bills' },
  CAR: { city: 'Carolina', nickname: 'Panthers' },
  CHI: { city: 'Chicago', nickname: 'Bears' },
  CIN: { city: 'Cincinnati', nickname: 'Bengals' },
  CLE: { city: 'Cleveland', nickname: 'Browns' },
  DAL: { city: 'Dallas', nickname: 'Cowboys' },
  DEN: { city: 'Denver', nickname: 'Broncos' },
  DET: { city: 'Detroit', nickname: 'Lions' },
  GB: { city: 'Green Bay', nickname: 'Packers' },
  HOU: { city: 'Houston', nickname: 'Texans' },
  IND: { city: 'Indianapolis', nickname: 'Colts' },
  JAX: { city: 'Jacksonville', nickname: 'Jaguars' },
  KC: { city: 'Kansas City', nickname: 'Chiefs' },
  LAC: { city: 'Los Angeles', nickname: 'Chargers' },
  LAR: { city: 'Los Angeles', nickname: 'Rams' },
  LV: { city: 'Las Vegas', nickname: 'Raiders' },
  MIA: { city: 'Miami', nickname: 'Dolphins' },
  MIN: { city: 'Minnesota', nickname: 'Vikings' },
  NE: { city: 'New England', nickname: 'Patriots' },
  NO: { city: 'New Orleans', nickname: 'Saints' },
  NYG: { city: 'New York', nickname: 'Giants' },
  NYJ: { city: 'New York', nickname: 'Jets' },
  PHI: { city: 'Philadelphia', nickname: 'Eagles' },
  PIT: { city: 'Pittsburgh', nickname: 'Steelers' },
  SEA: { city: 'Seattle', nickname: 'Seahawks' },
  SF: { city: 'San Francisco', nickname: '49ers' },
  TB: { city: 'Tampa Bay', nickname: 'Buccaneers' },
  TEN: { city: 'Tennessee', nickname: 'Titans' },
  WAS: { city: 'Washington', nickname: 'Commanders' },
};

/** Other platforms' spellings, and the codes that franchises had before they moved. */
const NFL_TEAM_ALIASES: Record<string, string> = {
  GBP: 'GB',
  JAC: 'JAX',
  KCC: 'KC',
  LA: 'LAR',
  LVR: 'LV',
  NEP: 'NE',
  NOS: 'NO',
  OAK: 'LV',
  RAM: 'LAR',
  SD: 'LAC',
  SDC: 'LAC',
  SFO: 'SF',
  STL: 'LAR',
  TBB: 'TB',
  WSH: 'WAS',
};

/** Returns the `NFL_TEAMS` key for any platform's team `code`, or null for free agents and unknown codes. */
export function normalizeNflTeam(code: string | null | undefined): string | null {
  const upperCaseCode = code?.toUpperCase() ?? '';
  const team = NFL_TEAM_ALIASES[upperCaseCode] ?? upperCaseCode;
  return team in NFL_TEAMS ? team : null;
}

export function isPosition(value: string): value is Position {
  return POSITIONS.some(position => position === value);
}

/** Returns the number of weeks in the NFL regular season of `year`. */
export function getNflWeekCount(year: number): number {
  return year >= 2021 ? 18 : 17;
}
