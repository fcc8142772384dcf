import type { CodeRequest, CodeVerification, Profile, Session, User } from '@rafters/contracts/auth';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, CodeRequest>({
      query: body => ({ url: '/auth/code', method: 'POST', body }),
    }),
    verifyCode: build.mutation<Session, CodeVerification>({
      query: body => ({ url: '/auth/verify', method: 'POST', body }),
    }),
    updateProfile: build.mutation<User, Profile>({
      query: body => ({ url: '/me', method: 'PATCH', body }),
      invalidatesTags: ['League'],
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation, useUpdateProfileMutation } = accountApi;
