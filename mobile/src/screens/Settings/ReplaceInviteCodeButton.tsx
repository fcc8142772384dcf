import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useReplaceInviteCodeMutation } from '../../store/api/membersApi';
import { useResultToast } from '../../store/useResultToast';

export function ReplaceInviteCodeButton({ leagueId }: { leagueId: string }): ReactElement {
  const showResult = useResultToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [replaceInviteCode, { isLoading }] = useReplaceInviteCodeMutation();

  function confirmReplacement(): void {
    setIsConfirming(false);
    void showResult(replaceInviteCode({ leagueId }), 'The league has a new invite code.');
  }

  return (
    <>
      <Button
        variant="secondary"
        label="Replace invite code"
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Replace the invite code?"
        message="The old code stops working, and anyone who used it without claiming a team is removed. Members stay."
        action={{ label: 'Replace the code', onPress: confirmReplacement }}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
