import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DisplayNameScreen } from '../screens/Auth/DisplayNameScreen';
import { EnterCodeScreen } from '../screens/Auth/EnterCodeScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { LEAGUE_SCREENS } from '../screens/Leagues/screens';
import { LINKING_SCREENS } from '../screens/Linking/screens';
import { RANKINGS_SCREENS } from '../screens/Rankings/screens';
import { SETTINGS_SCREENS } from '../screens/Settings/screens';
import { useAppSelector } from '../store/hooks';

function useIsSignedOut(): boolean {
  return useAppSelector(state => state.session.user === null);
}

function useNeedsDisplayName(): boolean {
  return useAppSelector(state => state.session.user?.displayName === null);
}

function useHasDisplayName(): boolean {
  return useAppSelector(state => Boolean(state.session.user?.displayName));
}

/** A screen's parameters are typed by its `StaticScreenProps`. The first screen of the active group opens first. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: { SignIn: SignInScreen, EnterCode: EnterCodeScreen } },
    FirstSignIn: { if: useNeedsDisplayName, screens: { DisplayName: DisplayNameScreen } },
    SignedIn: {
      if: useHasDisplayName,
      screens: {
        ...LEAGUE_SCREENS,
        ...LINKING_SCREENS,
        ...RANKINGS_SCREENS,
        ...SETTINGS_SCREENS,
      },
    },
  },
});
