import type { Session } from '@rafters/contracts/auth';
import type {
  Authorization,
  AuthorizationRequest,
  CodeExchange,
  SocialProvider,
} from '@rafters/contracts/socialLogin';
import { api } from './api';

export const socialLoginApi = api.injectEndpoints({
  endpoints: build => ({
    listSocialProviders: build.query<{ items: SocialProvider[] }, void>({
      query: () => ({ url: '/auth/social/providers' }),
    }),
    beginAuthorization: build.mutation<Authorization, AuthorizationRequest>({
      query: body => ({ url: '/auth/social/authorizations', method: 'POST', body }),
    }),
    exchangeReturnCode: build.mutation<Session, CodeExchange>({
      query: body => ({ url: '/auth/social/sessions', method: 'POST', body }),
    }),
  }),
});

export const { useListSocialProvidersQuery, useBeginAuthorizationMutation, useExchangeReturnCodeMutation } =
  socialLoginApi;
