import type { ReactElement } from 'react';
import { RadioMark } from '../../components/Input/RadioMark';
import { ListCard } from '../../components/Layout/Card';
import { Row, RowText } from '../../components/Layout/Row';
import type { SelectOption } from '../../components/Sheet/OptionSheet';

interface OptionListProps<Value> {
  role: 'radio' | 'checkbox';
  options: SelectOption<Value>[];
  checkedValues: Value[];
  onPress: (value: Value) => void;
}

export function OptionList<Value>({
  role,
  options,
  checkedValues,
  onPress,
}: OptionListProps<Value>): ReactElement {
  return (
    <ListCard>
      {options.map(({ value, label, description, leading }) => {
        const isChecked = checkedValues.includes(value);
        return (
          <Row
            key={String(value)}
            role={role}
            aria-checked={isChecked}
            isHighlighted={isChecked}
            haptic="selection"
            onPress={() => onPress(value)}
          >
            {leading}
            <RowText title={label} subtitle={description} />
            <RadioMark isChecked={isChecked} />
          </Row>
        );
      })}
    </ListCard>
  );
}
