import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ConfirmActionSheet } from '../../components/Sheet/ConfirmActionSheet';
import { useReplaceInviteCodeMutation } from '../../store/api/membersApi';

export function ReplaceInviteCodeButton({ leagueId }: { leagueId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [replaceInviteCode] = useReplaceInviteCodeMutation();

  return (
    <>
      <Button
        variant="secondary"
        label="Replace invite code"

        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        title="Replace the invite code?"
        message="The old code stops working, and anyone who used it without claiming a team is removed. Members stay."
        actionLabel="Replace the code"
        successMessage="The league has a new invite code."
        runMutation={() => replaceInviteCode({ leagueId })}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
