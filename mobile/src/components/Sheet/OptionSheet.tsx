import type { ReactElement, ReactNode } from 'react';
import { RadioMark } from '../Input/RadioMark';
import { ListCard } from '../Layout/Card';
import { Row, RowText } from '../Layout/Row';
import { Sheet, type SheetControl } from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Shown before the label, such as an avatar. */
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends SheetControl {
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: SelectOption<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <Row
              key={String(option.value)}
              role="radio"
              aria-checked={isChecked}
              isHighlighted={isChecked}
              haptic="selection"
              onPress={() => selectOption(option)}
            >
              {option.leading}
              <RowText title={option.label} subtitle={option.description} />
              <RadioMark isChecked={isChecked} />
            </Row>
          );
        })}
      </ListCard>
    </Sheet>
  );
}
