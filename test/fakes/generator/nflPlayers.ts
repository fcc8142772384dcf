import { NFL_TEAMS, type Position } from '@rafters/contracts/football';
import { FIRST_NAMES, LAST_NAMES } from './names';
import { createRandom } from './random';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2060;

export interface NflPlayer {
  /** The Sleeper id: digits, or the team code for a defence. */
  id: string;
  firstName: string;
  lastName: string;
  position: Position;
  nflTeam: string;
  jerseyNumber: number | null;
  birthDate: string | null;
  rookieYear: number;
  lastYear: number;
  /** Output at the peak age, relative to an average starter. */
  talent: number;
}

/** The mean talent of each depth chart slot, the longest career in years, and the range of jersey numbers. */
const DEPTH_CHART: {
  position: Position;
  talents: number[];
  maxCareerLength: number;
  numbers: [number, number];
}[] = [
  { position: 'QB', talents: [1, 0.2], maxCareerLength: 14, numbers: [1, 19] },
  { position: 'RB', talents: [1, 0.55, 0.3, 0.15], maxCareerLength: 9, numbers: [20, 39] },
  { position: 'WR', talents: [1, 0.75, 0.5, 0.3, 0.15], maxCareerLength: 11, numbers: [1, 19] },
  { position: 'TE', talents: [1, 0.35], maxCareerLength: 11, numbers: [80, 89] },
  { position: 'K', talents: [1], maxCareerLength: 14, numbers: [1, 9] },
];

function listDefences(): NflPlayer[] {
  return Object.entries(NFL_TEAMS).map(([code, { city, nickname }]) => ({
    id: code,
    firstName: city,
    lastName: nickname,
    position: 'DEF',
    nflTeam: code,
    jerseyNumber: null,
    birthDate: null,
    rookieYear: FIRST_YEAR,
    lastYear: LAST_YEAR,
    talent: createRandom('defence', code).drawFloat(0.8, 1.2),
  }));
}

/** Invents every player who has entered the league by `currentYear`. Each depth chart slot has one player at a time. */
export function generateNflPlayers(currentYear: number): NflPlayer[] {
  const random = createRandom('players');
  const names = random.shuffleItems(
    FIRST_NAMES.flatMap(firstName => LAST_NAMES.map(lastName => ({ firstName, lastName }))),
  );
  const players: NflPlayer[] = [];

  for (const nflTeam of Object.keys(NFL_TEAMS)) {
    for (const { position, talents, maxCareerLength, numbers } of DEPTH_CHART) {
      const spread = position === 'QB' || position === 'K' ? 0.25 : 0.45;
      for (const meanTalent of talents) {
        let rookieYear = FIRST_YEAR - random.drawInteger(0, 3);
        while (rookieYear <= LAST_YEAR) {
          const lastYear = rookieYear + random.drawInteger(3, maxCareerLength - 1);
          players.push({
            ...names[players.length % names.length],
            id: String(1000 + players.length),
            position,
            nflTeam,
            rookieYear,
            lastYear,
            jerseyNumber: random.drawInteger(...numbers),
            birthDate: `${rookieYear - 22}-0${random.drawInteger(1, 8)}-${random.drawInteger(10, 28)}`,
            talent: meanTalent * random.drawFloat(1 - spread, 1 + spread),
          });
          rookieYear = lastYear + 1;
        }
      }
    }
  }
  return [...players.filter(player => player.rookieYear <= currentYear), ...listDefences()];
}
