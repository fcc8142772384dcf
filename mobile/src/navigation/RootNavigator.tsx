import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../store/hooks';
import { useColors, useScheme } from '../theme/ThemeScope';
import { RootStack } from './rootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement | null {
  const isRestoring = useAppSelector(state => state.session.isRestoring);
  const { background } = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  if (isRestoring) return null;

  return <Navigation theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }} />;
}
