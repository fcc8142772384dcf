import type { ManagerSeason } from '@rafters/contracts/managers';
import { round, sum, sumBy } from 'es-toolkit';
import type { Stat } from '../../components/Layout/StatColumns';
import { getNetColor } from '../../components/Trade/tradeFormat';
import { formatNumber, formatRecord, formatSignedNumber, NO_VALUE } from '../../utils/formatNumber';

/** Returns the luck of `seasons` to one decimal, or null if none has a result. */
export function sumLuck(seasons: ManagerSeason[]): number | null {
  const values = seasons.flatMap(season => season.luck ?? []);
  return values.length > 0 ? round(sum(values), 1) : null;
}

/** Returns the points of `seasons` as a percentage of their best lineups' points. */
export function formatEfficiency(seasons: ManagerSeason[]): string {
  const points = sumBy(seasons, season => season.lineupPoints);
  const bestPoints = sumBy(seasons, season => season.bestLineupPoints);
  return bestPoints > 0 ? `${formatNumber((points / bestPoints) * 100, 1)}%` : NO_VALUE;
}

export function listCareerStats(seasons: ManagerSeason[]): Stat[] {
  const luck = sumLuck(seasons);
  const record = {
    wins: sumBy(seasons, season => season.wins),
    losses: sumBy(seasons, season => season.losses),
    ties: sumBy(seasons, season => season.ties),
  };
  return [
    { label: 'Record', value: formatRecord(record) },
    { label: 'Luck', value: formatSignedNumber(luck, 1), color: getNetColor(luck) },
    { label: 'Efficiency', value: formatEfficiency(seasons) },
  ];
}
