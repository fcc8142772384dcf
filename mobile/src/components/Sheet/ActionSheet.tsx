import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ListCard } from '../Layout/Card';
import { Row } from '../Layout/Row';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';
import { Sheet, type SheetControl } from './Sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  /** Runs after the sheet has closed, so that it can open another one. */
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetControl {
  title: string;
  actions: SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction>(null);

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <Sheet onHidden={runChosenAction} {...sheetProps}>
      {children}
      <ListCard>
        {actions.map(action => (
          <Row key={action.label} onPress={() => chooseAction(action)}>
            <Icon icon={action.icon} color={action.isDestructive ? 'negative' : 'primaryText'} />
            <AppText
              variant="row"
              color={action.isDestructive ? 'negative' : 'foreground'}
              className="flex-1"
            >
              {action.label}
            </AppText>
          </Row>
        ))}
      </ListCard>
    </Sheet>
  );
}
