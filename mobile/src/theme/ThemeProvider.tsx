import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { ThemeScope } from './ThemeScope';

/** Applies the user's choice of appearance to the whole app. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector(state => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-background">
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeScope>
  );
}
