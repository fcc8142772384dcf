import { PLATFORM_NAMES, type Platform } from '@rafters/contracts/linking';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { AppText } from '../../components/Text/AppText';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useReconnectLeagueMutation } from '../../store/api/linkingApi';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/slices/toastSlice';
import { PlatformForm, type PlatformInput } from './PlatformForm';
import { SIGN_IN_FORMS } from './platformForms';

/** With `connectionId`, the sign-in is for seasons that the platform refused. Without it, it replaces an expired one. */
export function ReconnectScreen({
  route,
}: StaticScreenProps<{ leagueId: string; platform: Platform; connectionId?: string }>): ReactElement {
  const { leagueId, platform, connectionId } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const league = useCachedLeague(leagueId);
  const [reconnectLeague] = useReconnectLeagueMutation();
  const platformName = PLATFORM_NAMES[platform];
  const form = SIGN_IN_FORMS[platform];

  async function submitSignIn({ signInId }: PlatformInput): Promise<void> {
    if (!signInId) throw new Error(`The sign-in form of platform ${platform} returned no signInId`);
    await reconnectLeague({ leagueId, signInId, connectionId }).unwrap();
    dispatch(toastShown({ tone: 'positive', message: `Connected to ${platformName}` }));
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header
          title={connectionId ? `Sign in to ${platformName}` : `Reconnect ${platformName}`}
          subtitle={league?.name}
        />
      }
    >
      {form && (
        <PlatformForm platform={platform} form={form} submitLabel="Connect and sync" onSubmit={submitSignIn}>
          <AppText color="foregroundSecondary">
            {connectionId
              ? 'Use an account that was in the league during the missing seasons.'
              : 'Your history is safe. Any league member can sign in to get scores and trades flowing again.'}
          </AppText>
        </PlatformForm>
      )}
    </Screen>
  );
}
