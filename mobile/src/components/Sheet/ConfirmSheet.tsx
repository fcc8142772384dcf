import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button/Button';
import { ErrorBanner } from '../Feedback/Banner';
import { AppText } from '../Text/AppText';
import { Sheet, type SheetControl } from './Sheet';

interface ConfirmSheetProps extends SheetControl {
  title: string;
  /** What the action does, and whether it can be undone. */
  message: string;
  /** Destructive unless it has a `variant`. */
  action: ButtonProps;
  /** The `error` of the action's mutation. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  action,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <AppText color="foregroundSecondary">{message}</AppText>
      {children}
      <ErrorBanner error={error} />
      <Button variant="destructive" {...action} />
      <Button variant="plain" label="Cancel" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
