import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useReceiptSync } from '../screens/Purchases/useReceiptSync';
import { useServices } from '../services/servicesContext';
import { useAppSelector } from '../store/hooks';
import { useColors, useScheme } from '../theme/ThemeScope';
import { RootStack } from './rootStack';
import { useInviteLinks } from './useInviteLinks';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement | null {
  const { crashReports } = useServices();
  const isRestoring = useAppSelector(state => state.session.isRestoring);
  const { background } = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [canJoinLeague, setCanJoinLeague] = useState(false);
  const recordedRouteKey = useRef<string>(undefined);
  useInviteLinks(navigation, canJoinLeague);
  useReceiptSync();
  if (isRestoring) return null;

  function handleStateChange(): void {
    const route = navigation.getCurrentRoute();
    if (route && route.key !== recordedRouteKey.current) crashReports.recordNavigation(route.name);
    recordedRouteKey.current = route?.key;
    setCanJoinLeague(navigation.getRootState()?.routeNames.includes('JoinLeague') ?? false);
  }

  return (
    <Navigation
      ref={navigation}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    />
  );
}
