import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session';
import { formatCount } from '../../utils/formatNumber';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useAppSelector(state => state.queue.length);
  const hasUnsentWrites = unsentCount > 0;

  return (
    <>
      <SettingsRow icon={LogOut} label="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        title="Sign out?"
        message={
          hasUnsentWrites
            ? `Signing out discards ${formatCount(unsentCount, 'change')} that this phone hasn't sent yet.`
            : 'Your leagues will be here when you sign back in.'
        }
        action={{
          label: hasUnsentWrites ? 'Discard and sign out' : 'Yes, sign out',
          onPress: () => dispatch(signOut()),
        }}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
