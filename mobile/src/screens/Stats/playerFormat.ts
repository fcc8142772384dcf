import type { PlayerSummary } from '@rafters/contracts/football';
import type { Acquisition, StintRange } from '@rafters/contracts/players';
import type { ColorToken } from '../../theme/colors';
import { formatNumber } from '../../utils/formatNumber';

const HOT_FORM = 1.1;
const COLD_FORM = 0.9;

const ACQUISITION_NAMES: Record<Acquisition['type'], string> = {
  draft: 'Draft',
  auction: 'Auction',
  keeper: 'Keeper',
  trade: 'Trade',
  waiver: 'Waiver',
  free_agent: 'Pickup',
  commissioner: 'Commissioner',
};

export function getFormColor(form: number | null): ColorToken {
  if (form !== null && form >= HOT_FORM) return 'positive';
  return form !== null && form <= COLD_FORM ? 'negative' : 'foregroundMuted';
}

/** Returns "B. Robinson", or the nickname of a team defence. */
export function abbreviatePlayerName({ name, position }: PlayerSummary): string {
  return position === 'DEF' ? name.slice(name.lastIndexOf(' ') + 1) : name.replace(/^(\S)\S* /u, '$1. ');
}

/** Returns "Q" for Questionable, and short statuses such as "IR" whole. */
export function abbreviateInjuryStatus(status: string): string {
  return (status.length > 3 ? status.slice(0, 1) : status).toUpperCase();
}

/** Returns "Draft 1.01", "Waiver $12" or "Trade". */
export function describeAcquisition(acquisition: Acquisition): string {
  const name = ACQUISITION_NAMES[acquisition.type];
  if (acquisition.type === 'draft')
    return `${name} ${acquisition.round}.${String(acquisition.pickInRound).padStart(2, '0')}`;
  return 'price' in acquisition && acquisition.price ? `${name} $${formatNumber(acquisition.price)}` : name;
}

/** Returns "2024" or "2024–26". */
export function describeStintYears({ startYear, endYear }: StintRange): string {
  return startYear === endYear ? String(startYear) : `${startYear}–${String(endYear).slice(2)}`;
}
