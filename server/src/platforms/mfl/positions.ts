import type { Position, RosterSlot } from '@rafters/contracts/football';
import { compact, sumBy, uniq } from 'es-toolkit';
import type { MflLeague } from './responses';

// prettier-ignore
export const POSITIONS_BY_CODE: Record<string, Position> = {
  QB: 'QB', RB: 'RB', WR: 'WR', TE: 'TE', PK: 'K', Def: 'DEF', DT: 'DL', DE: 'DL', LB: 'LB', CB: 'DB', S: 'DB',
};

const DEFENSIVE_POSITIONS: Position[] = ['DL', 'LB', 'DB'];

/** Parses "1" or "1-4". */
function parseLimit(limit: string): { minimum: number; maximum: number } {
  const [minimum = 0, maximum = minimum] = limit.split('-').map(count => Number(count) || 0);
  return { minimum, maximum };
}

function getFlexName(positions: Position[]): string {
  if (positions.includes('QB')) return 'SFLEX';
  return positions.every(position => DEFENSIVE_POSITIONS.includes(position)) ? 'IDP' : 'FLEX';
}

/**
 * MFL has limits by position instead of slots. The minimums become fixed slots and the rest of the total flex slots, which
 * are open to the positions with a higher maximum. A quarterback would fill every one, so only his maximum is enforced.
 */
export function mapRosterSlots({ starters }: MflLeague): RosterSlot[] {
  const limits = starters.position.map(({ name, limit }) => {
    const positions = uniq(compact(name.split('+').map(code => POSITIONS_BY_CODE[code])));
    return { slot: { name: positions.join('/') || name, positions }, ...parseLimit(limit) };
  });
  const flexCount = parseLimit(starters.count).maximum - sumBy(limits, limit => limit.minimum);

  const fixedSlots = limits.flatMap(({ slot, minimum }) => Array.from({ length: minimum }, () => slot));
  const flexSlots = Array.from({ length: flexCount }, (_, flexIndex) => {
    const openLimits = limits.filter(
      ({ slot, minimum, maximum }) => maximum - minimum > (slot.name === 'QB' ? flexIndex : 0),
    );
    const positions = uniq(openLimits.flatMap(({ slot }) => slot.positions));
    return { name: getFlexName(positions), positions };
  });
  return [...fixedSlots, ...flexSlots];
}
