import type { LeagueCard } from '@rafters/contracts/leagues';
import { isSameLeagueName } from '@rafters/contracts/members';
import { StackActions, useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/Input/TextField';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import type { SheetControl } from '../../components/Sheet/Sheet';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useDeleteLeagueMutation, useLeaveLeagueMutation } from '../../store/api/membersApi';
import { formatCount } from '../../utils/formatNumber';

interface UnlinkSheetProps extends SheetControl {
  league: LeagueCard;
  title: string;
  onUnlinked: () => void;
}

function LeaveLeagueSheet({ league, onUnlinked, ...sheetProps }: UnlinkSheetProps): ReactElement {
  const [leaveLeague, { error, isLoading }] = useLeaveLeagueMutation();

  async function confirmUnlink(): Promise<void> {
    const result = await leaveLeague({ leagueId: league.id });
    if (!result.error) onUnlinked();
  }

  return (
    <ConfirmSheet
      message="You leave the league and give up your team here. Everyone else keeps the league, and you can come back with an invite code."
      action={{ label: 'Unlink and leave', onPress: confirmUnlink, isLoading }}
      error={error}
      {...sheetProps}
    />
  );
}

function DeleteLeagueSheet({ league, onUnlinked, ...sheetProps }: UnlinkSheetProps): ReactElement {
  const navigation = useNavigation();
  const details = useCachedLeague(league.id);
  const [deleteLeague, { error, isLoading }] = useDeleteLeagueMutation();
  const [leagueName, setLeagueName] = useState('');
  const memberCount = details?.members.length ?? 1;
  const seasons = details ? formatCount(details.seasons.length, 'season') : 'every season';
  const audience =
    memberCount > 1 ? ` for all ${memberCount} members. To keep the league, hand it over first` : '';

  async function confirmUnlink(): Promise<void> {
    const result = await deleteLeague({ leagueId: league.id, leagueName });
    if (!result.error) onUnlinked();
  }

  function openMembers(): void {
    sheetProps.onClose();
    navigation.navigate('Members', { leagueId: league.id });
  }

  return (
    <ConfirmSheet
      message={`You're the commissioner, so this removes ${seasons}, the feed, picks, vault and chat${audience}.`}
      action={{
        label: 'Unlink and remove',
        onPress: confirmUnlink,
        isLoading,
        isDisabled: !isSameLeagueName(leagueName, league.name),
      }}
      error={error}
      {...sheetProps}
    >
      {memberCount > 1 && <Button variant="secondary" label="Hand over instead" onPress={openMembers} />}
      <TextField
        label="Type the league's name to confirm"
        value={leagueName}
        onChangeText={setLeagueName}
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}

export function UnlinkRow({ league }: { league: LeagueCard }): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const UnlinkSheet = league.role === 'commissioner' ? DeleteLeagueSheet : LeaveLeagueSheet;

  return (
    <>
      <SettingsRow icon={Unlink} label="Unlink league" isDestructive onPress={() => setIsConfirming(true)} />
      <UnlinkSheet
        league={league}
        title={`Unlink ${league.name}?`}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onUnlinked={() => navigation.dispatch(StackActions.popToTop())}
      />
    </>
  );
}
