import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useDeleteAccountMutation } from '../../store/api/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session';

const CONSEQUENCES = [
  "This erases your profile, posts, comments, picks, messages and photos at once. It can't be undone.",
  'A league that you run passes to its earliest member, or is removed if it has none. A Supporter subscription has to be cancelled in your app store.',
];

export function DeleteAccountRow(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteAccount();
    if (!result.error) await dispatch(signOut());
  }

  return (
    <>
      <SettingsRow icon={Trash} label="Delete account" isDestructive onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        title="Delete your account?"
        message={CONSEQUENCES.join('\n\n')}
        action={{ label: 'Delete my account', onPress: confirmDeletion, isLoading }}
        error={error}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
