import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen is left, by any means, while it `hasChanges`. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPreventedAction(data.action));

  function discardChanges(): void {
    setPreventedAction(null);
    if (preventedAction) navigation.dispatch(preventedAction);
  }

  return (
    <ConfirmSheet
      isOpen={preventedAction !== null}
      onClose={() => setPreventedAction(null)}
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      action={{ label: 'Discard', onPress: discardChanges }}
    />
  );
}
