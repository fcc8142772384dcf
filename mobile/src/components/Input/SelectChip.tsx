import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { OptionSheet, type SelectOption } from '../Sheet/OptionSheet';
import { Chip } from './Chip';

interface SelectChipProps<Value> {
  /** What is being chosen, such as "Season". */
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isSelected?: boolean;
}

/** A chip that shows the chosen option and opens a sheet with all of them. */
export function SelectChip<Value>({ isSelected, ...sheetProps }: SelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        isSelected={isSelected}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
