import { zodResolver } from '@hookform/resolvers/zod';
import { tradePinSchema } from '@rafters/contracts/vaultEdits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/Feedback/Banner';
import { FormTextField } from '../../../components/Input/FormTextField';
import { Sheet, type SheetControl } from '../../../components/Sheet/Sheet';
import { usePinTradeMutation, useUnpinTradeMutation } from '../../../store/api/vaultApi';

interface PinTradeSheetProps extends SheetControl {
  leagueId: string;
  tradeId: string;
  /** Undefined if the trade is not pinned. */
  savedTitle: string | undefined;
}

function PinTradeForm({
  leagueId,
  tradeId,
  savedTitle,
  onClose,
}: Omit<PinTradeSheetProps, 'isOpen'>): ReactElement {
  const [pinTrade, pinning] = usePinTradeMutation();
  const [unpinTrade, unpinning] = useUnpinTradeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tradePinSchema),
    defaultValues: { title: savedTitle ?? '' },
  });
  const isPinned = savedTitle !== undefined;

  const submitPin = handleSubmit(async ({ title }) => {
    const { error } = await pinTrade({ leagueId, tradeId, title });
    if (!error) onClose();
  });

  async function removePin(): Promise<void> {
    const { error } = await unpinTrade({ leagueId, tradeId });
    if (!error) onClose();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title (optional)"
        placeholder="The Heist"
        enterKeyHint="done"
        onSubmitEditing={() => submitPin()}
      />
      <ErrorBanner error={pinning.error ?? unpinning.error} />
      <Button
        label={isPinned ? 'Save title' : 'Pin trade'}
        isLoading={pinning.isLoading}
        onPress={submitPin}
      />
      {isPinned && (
        <Button variant="plain" label="Unpin trade" isLoading={unpinning.isLoading} onPress={removePin} />
      )}
    </>
  );
}

export function PinTradeSheet({ isOpen, ...formProps }: PinTradeSheetProps): ReactElement {
  return (
    <Sheet title="Keep it in the Vault" isOpen={isOpen} onClose={formProps.onClose}>
      <PinTradeForm key={formProps.tradeId} {...formProps} />
    </Sheet>
  );
}
