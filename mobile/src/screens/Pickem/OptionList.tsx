import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { RadioMark } from '../../components/Input/RadioMark';
import { ListCard } from '../../components/Layout/Card';
import { Row, RowText } from '../../components/Layout/Row';
import type { SelectOption } from '../../components/Sheet/OptionSheet';
import { Icon } from '../../components/Text/Icon';

interface OptionListProps<Value> {
  role: 'radio' | 'checkbox';
  options: SelectOption<Value>[];
  checkedValues: Value[];
  onPress: (value: Value) => void;
}

function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      icon={isChecked ? SquareCheck : Square}
      size={22}
      color={isChecked ? 'primaryText' : 'foregroundMuted'}
    />
  );
}

export function OptionList<Value>({
  role,
  options,
  checkedValues,
  onPress,
}: OptionListProps<Value>): ReactElement {
  const Mark = role === 'radio' ? RadioMark : CheckboxMark;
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
            <Mark isChecked={isChecked} />
          </Row>
        );
      })}
    </ListCard>
  );
}
