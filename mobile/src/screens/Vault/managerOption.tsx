import type { LeagueManager } from '@rafters/contracts/leagues';
import { Avatar } from '../../components/Avatar/Avatar';
import type { SelectOption } from '../../components/Sheet/OptionSheet';

export function toManagerOption(manager: LeagueManager): SelectOption<string> {
  return {
    value: manager.managerId,
    label: manager.name,
    description: manager.ownerName ?? undefined,
    leading: <Avatar subject={manager} />,
  };
}
