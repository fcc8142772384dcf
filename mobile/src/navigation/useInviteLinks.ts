import { INVITE_LINK_PREFIX, joinRequestSchema } from '@rafters/contracts/leagues';
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../services/servicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { toastShown } from '../store/slices/toastSlice';

/** Opens Join League with the code of an invite link. The code waits until `canJoinLeague`, which follows sign-in. */
export function useInviteLinks(
  navigation: NavigationContainerRef<ParamListBase>,
  canJoinLeague: boolean,
): void {
  const { links } = useServices();
  const dispatch = useAppDispatch();
  const isSignedOut = useAppSelector(({ session }) => !session.isRestoring && session.user === null);
  const [inviteCode, setInviteCode] = useState<string | null>(null);

  useEffect(
    () =>
      links.watchLinks(url => {
        if (!url.toLowerCase().startsWith(INVITE_LINK_PREFIX)) return;
        // A damaged link opens the empty form.
        setInviteCode(joinRequestSchema.shape.inviteCode.safeParse(url).data ?? '');
      }),
    [links],
  );

  useEffect(() => {
    if (inviteCode === null) return;
    if (canJoinLeague) {
      navigation.navigate('JoinLeague', { inviteCode });
      setInviteCode(null);
    } else if (isSignedOut) {
      dispatch(toastShown({ tone: 'positive', message: "You're invited. Sign in to join your league." }));
    }
  }, [inviteCode, canJoinLeague, isSignedOut, navigation, dispatch]);
}
