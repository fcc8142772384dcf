import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../Button/Touchable';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';

interface TabRowProps<Name> {
  tabs: { name: Name; icon: LucideIcon; badge?: ReactNode }[];
  activeName: Name;
  onSelect: (name: Name) => void;
}

/** Fills the width, and scrolls if large text makes the tabs wider than the screen. */
export function TabRow<Name extends string>({ tabs, activeName, onSelect }: TabRowProps<Name>): ReactElement {
  return (
    <View role="tablist" className="border-b border-outline">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-2 pb-2 pt-1.5"
      >
        {tabs.map(({ name, icon, badge }) => {
          const isActive = name === activeName;
          const color = isActive ? 'onHighlight' : 'foregroundMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              haptic="selection"
              onPress={() => onSelect(name)}
              className={clsx(
                'min-h-12 min-w-11 grow items-center justify-center gap-0.5 rounded-control px-0.5',
                isActive ? 'bg-highlight' : 'bg-transparent',
              )}
            >
              <Icon icon={icon} color={color} />
              <AppText variant="small" color={color}>
                {name}
              </AppText>
              {badge}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
