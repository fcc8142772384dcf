import type { League } from '@rafters/contracts/leagues';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { ActionSheet, type SheetAction } from '../../components/Sheet/ActionSheet';
import { InviteSheet } from '../../components/Sheet/InviteSheet';

export function LeagueMenu({ league }: { league: League }): ReactElement {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'invite'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const leagueId = league.id;

  const actions: SheetAction[] = [
    { label: 'Invite league mates', icon: UserPlus, onPress: () => setOpenSheet('invite') },
    { label: 'Settings', icon: Settings, onPress: () => navigation.navigate('Settings', { leagueId }) },
  ];
  if (!league.managerId)
    actions.unshift({
      label: 'Claim your team',
      icon: Shirt,
      onPress: () => navigation.navigate('ClaimTeam', { leagueId }),
    });

  return (
    <>
      <IconButton icon={EllipsisVertical} label="League menu" onPress={() => setOpenSheet('menu')} />
      <ActionSheet title={league.name} actions={actions} isOpen={openSheet === 'menu'} onClose={closeSheet} />
      <InviteSheet league={league} isOpen={openSheet === 'invite'} onClose={closeSheet} />
    </>
  );
}
