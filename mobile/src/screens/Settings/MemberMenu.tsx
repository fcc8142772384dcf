import type { League, LeagueMember } from '@rafters/contracts/leagues';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LockOpen from 'lucide-react-native/icons/lock-open';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { ActionSheet } from '../../components/Sheet/ActionSheet';
import { ConfirmActionSheet } from '../../components/Sheet/ConfirmActionSheet';
import type { SheetControl } from '../../components/Sheet/Sheet';
import { membersApi } from '../../store/api/membersApi';

interface MemberTool {
  endpointName: 'transferCommissionerRole' | 'releaseClaim' | 'removeMember';
  label: string;
  icon: LucideIcon;
  consequence: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
}

const TRANSFER_TOOL: MemberTool = {
  endpointName: 'transferCommissionerRole',
  label: 'Make commissioner',
  icon: Crown,
  consequence: 'They get the commissioner tools, and you lose them. Only they can hand the league back.',
  confirmLabel: 'Hand over the league',
  successMessage: 'The league has a new commissioner.',
};
const RELEASE_TOOL: MemberTool = {
  endpointName: 'releaseClaim',
  label: 'Release team',
  icon: LockOpen,
  consequence: 'The team becomes free to claim. Use this when someone has picked the wrong one.',
  confirmLabel: 'Release the team',
  successMessage: 'The team is free to claim.',
};
const REMOVAL_TOOL: MemberTool = {
  endpointName: 'removeMember',
  label: 'Remove from league',
  icon: UserMinus,
  consequence: "They lose access at once. The invite code changes, so that they can't come back with it.",
  confirmLabel: 'Remove this member',
  successMessage: 'Member removed.',
  isDestructive: true,
};

interface MemberMenuProps {
  league: League;
  member: LeagueMember;
  name: string;
}

function ToolConfirmation({
  league,
  member,
  name,
  tool,
  ...sheetProps
}: MemberMenuProps & SheetControl & { tool: MemberTool }): ReactElement {
  const [runTool] = membersApi.endpoints[tool.endpointName].useMutation();
  return (
    <ConfirmActionSheet
      title={`${tool.label}: ${name}`}
      message={tool.consequence}
      actionLabel={tool.confirmLabel}
      successMessage={tool.successMessage}
      runMutation={() => runTool({ leagueId: league.id, userId: member.userId })}
      {...sheetProps}
    />
  );
}

/** The commissioner's tools for one member. */
export function MemberMenu(props: MemberMenuProps): ReactElement | null {
  const { member, name } = props;
  const [openSheet, setOpenSheet] = useState<MemberTool | 'menu'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isOtherMember = !member.isCommissioner;
  const tools = compact([
    isOtherMember && TRANSFER_TOOL,
    member.managerId !== null && RELEASE_TOOL,
    isOtherMember && REMOVAL_TOOL,
  ]);
  if (tools.length === 0) return null;

  return (
    <>
      <IconButton icon={Ellipsis} label={`Manage ${name}`} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        title={name}
        actions={tools.map(tool => ({ ...tool, onPress: () => setOpenSheet(tool) }))}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
      />
      {tools.map(tool => (
        <ToolConfirmation
          key={tool.endpointName}
          tool={tool}
          isOpen={openSheet === tool}
          onClose={closeSheet}
          {...props}
        />
      ))}
    </>
  );
}
