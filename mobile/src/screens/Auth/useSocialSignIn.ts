import {
  RETURN_LINKS,
  SOCIAL_PROVIDER_NAMES,
  SOCIAL_PROVIDERS,
  type SocialProvider,
} from '@rafters/contracts/socialLogin';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { toApiFailure } from '../../services/apiFailure';
import { useServices } from '../../services/servicesContext';
import { parseStoredJson } from '../../services/storedJson';
import { useBeginAuthorizationMutation, useExchangeReturnCodeMutation } from '../../store/api/socialLoginApi';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session';

/** The flow is stored, because the system can end the app while the browser is in front. */
const FLOW_KEY = 'socialSignIn:v1';
const flowSchema = z.object({ provider: z.enum(SOCIAL_PROVIDERS), verifier: z.string() });

interface SignInStatus {
  loadingProvider?: SocialProvider;
  failure?: { provider: SocialProvider; message: string };
}

export function useSocialSignIn(): SignInStatus & { beginSignIn(provider: SocialProvider): Promise<void> } {
  const { links, storage } = useServices();
  const dispatch = useAppDispatch();
  const [beginAuthorization] = useBeginAuthorizationMutation();
  const [exchangeReturnCode] = useExchangeReturnCodeMutation();
  const [status, setStatus] = useState<SignInStatus>({});

  async function finishSignIn(url: string): Promise<void> {
    if (!Object.values(RETURN_LINKS).some(link => url.startsWith(link))) return;
    const flow = parseStoredJson(await storage.getItem(FLOW_KEY), flowSchema);
    if (!flow) return;
    await storage.removeMany([FLOW_KEY]);
    const { provider, verifier } = flow;

    if (url.startsWith(RETURN_LINKS.failed)) {
      setStatus({
        failure: { provider, message: `${SOCIAL_PROVIDER_NAMES[provider]} sign-in didn't work.` },
      });
    } else if (url.startsWith(RETURN_LINKS.codePrefix)) {
      setStatus({ loadingProvider: provider });
      // A browser carries the fragment of the provider's redirect over to this link.
      const code = url.slice(RETURN_LINKS.codePrefix.length).replace(/#.*/, '');
      const { data: session, error } = await exchangeReturnCode({ code, verifier });
      if (session) await dispatch(startSession(session));
      else setStatus({ failure: { provider, message: toApiFailure(error).message } });
    }
  }

  async function beginSignIn(provider: SocialProvider): Promise<void> {
    setStatus({ loadingProvider: provider });
    try {
      const { authorizationUrl, verifier } = await beginAuthorization({ provider }).unwrap();
      await storage.setItem(FLOW_KEY, JSON.stringify({ provider, verifier }));
      const returnLink = await links.openSignInPage(authorizationUrl);
      setStatus({});
      if (returnLink) await finishSignIn(returnLink);
    } catch (error) {
      setStatus({ failure: { provider, message: toApiFailure(error).message } });
    }
  }

  const handleLink = useEffectEvent(finishSignIn);
  useEffect(() => links.watchLinks(url => void handleLink(url)), [links]);

  return { ...status, beginSignIn };
}
