import { useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../services/servicesContext';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/slices/toastSlice';
import { ConfirmSheet } from './ConfirmSheet';
import type { SheetControl } from './Sheet';

interface ConfirmActionSheetProps extends SheetControl {
  title: string;
  message: string;
  actionLabel: string;
  successMessage: string;
  runMutation: () => PromiseLike<{ error?: unknown }>;
  children?: ReactNode;
}

/** Confirms a mutation. It closes with a toast on success, and stays open with the error otherwise. */
export function ConfirmActionSheet({
  actionLabel,
  successMessage,
  runMutation,
  onClose,
  ...sheetProps
}: ConfirmActionSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<unknown>();

  function closeSheet(): void {
    setError(undefined);
    onClose();
  }

  async function confirmAction(): Promise<void> {
    setIsLoading(true);
    const result = await runMutation();
    setIsLoading(false);
    if (result.error) return setError(result.error);
    haptics.playEffect('removal');
    dispatch(toastShown({ tone: 'positive', message: successMessage }));
    closeSheet();
  }

  return (
    <ConfirmSheet
      action={{ label: actionLabel, onPress: confirmAction, isLoading }}
      error={error}
      onClose={closeSheet}
      {...sheetProps}
    />
  );
}
