import { clsx } from 'clsx';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { getNextSortOrder, type SortColumn, type SortOrder } from './playerFilters';

export const FIGURE_COLUMN_CLASS = 'min-w-12';

const COLUMNS: { column: SortColumn; label: string }[] = [
  { column: 'surnameKey', label: 'Player' },
  { column: 'value', label: 'Value' },
  { column: 'form', label: 'Form' },
  { column: 'por', label: 'POR' },
];

const DIRECTIONS = {
  asc: { icon: ArrowUp, description: 'ascending' },
  desc: { icon: ArrowDown, description: 'descending' },
};

interface SortHeaderProps {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}

export function SortHeader({ order, onChange }: SortHeaderProps): ReactElement {
  const { icon, description } = DIRECTIONS[order.direction];
  return (
    <View className="flex-row rounded-t-card border border-outline bg-card px-3.5">
      {COLUMNS.map(({ column, label }) => {
        const isSorted = column === order.column;
        return (
          <Touchable
            key={column}
            aria-label={isSorted ? `Sorted by ${label}, ${description}` : `Sort by ${label}`}
            haptic="selection"
            onPress={() => onChange(getNextSortOrder(order, column))}
            className={clsx(
              'min-h-11 flex-row items-center',
              column === 'surnameKey' ? 'flex-1' : [FIGURE_COLUMN_CLASS, 'justify-end pl-1.5'],
            )}
          >
            <AppText variant="label" color={isSorted ? 'highlightText' : 'foregroundMuted'}>
              {label}
            </AppText>
            {isSorted && <Icon icon={icon} size={12} color="highlightText" />}
          </Touchable>
        );
      })}
    </View>
  );
}
