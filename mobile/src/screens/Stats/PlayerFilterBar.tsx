import type { Position } from '@rafters/contracts/football';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../components/Button/IconButton';
import { Chip } from '../../components/Input/Chip';
import { TextField } from '../../components/Input/TextField';
import { FilterRow } from '../../components/Layout/FilterRow';
import type { PlayerFilters } from './playerFilters';

interface PlayerFilterBarProps {
  positions: Position[];
  filters: PlayerFilters;
  onChange: (changes: Partial<PlayerFilters>) => void;
}

/** The position chips, or the search field that replaces them. */
export function PlayerFilterBar({ positions, filters, onChange }: PlayerFilterBarProps): ReactElement {
  const [isSearching, setIsSearching] = useState(false);

  /** Clears the filter that is being hidden. */
  function toggleSearch(): void {
    setIsSearching(!isSearching);
    onChange({ position: null, searchText: '' });
  }

  if (isSearching)
    return (
      <FilterRow>
        <View className="flex-1">
          <TextField
            label="Player name"
            isLabelInline
            icon={Search}
            value={filters.searchText}
            onChangeText={searchText => onChange({ searchText })}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
          />
        </View>
        <IconButton icon={X} label="Close search" onPress={toggleSearch} />
      </FilterRow>
    );

  return (
    <FilterRow>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="flex-1"
        contentContainerClassName="gap-1"
      >
        {[null, ...positions].map(position => (
          <View key={position ?? 'All'}>
            <Chip
              label={position ?? 'All'}
              isSelected={position === filters.position}
              onPress={() => onChange({ position })}
            />
          </View>
        ))}
      </ScrollView>
      <IconButton icon={Search} label="Search players" onPress={toggleSearch} />
    </FilterRow>
  );
}
