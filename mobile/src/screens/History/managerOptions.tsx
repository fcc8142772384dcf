import type { LeagueManager } from '@rafters/contracts/leagues';
import type { TeamSeason } from '@rafters/contracts/managerHistory';
import { Avatar } from '../../components/Avatar/Avatar';
import type { SelectOption } from '../../components/Sheet/OptionSheet';
import { joinDetails } from '../../utils/formatText';

export function describeManager({ ownerName, firstYear, lastYear }: LeagueManager): string {
  return joinDetails(ownerName, firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`);
}

/** Returns an option for each manager who has no team in any of `years`. */
export function listFreeManagerOptions(
  managers: LeagueManager[],
  teams: TeamSeason[],
  years: number[],
): SelectOption<string | null>[] {
  return managers
    .filter(({ managerId }) => !teams.some(team => team.managerId === managerId && years.includes(team.year)))
    .map(manager => ({
      value: manager.managerId,
      label: manager.name,
      description: describeManager(manager),
      leading: <Avatar subject={manager} />,
    }));
}
