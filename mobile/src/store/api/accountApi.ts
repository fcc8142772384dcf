import type { CodeRequest, CodeVerification, Profile, Session, User } from '@rafters/contracts/auth';
import { noop } from 'es-toolkit';
import { saveUser } from '../session';
import type { AppDispatch } from '../types';
import { api } from './api';

/** Makes a response that is the user's profile the session's profile. */
async function saveReturnedUser(
  _argument: unknown,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: User }> },
): Promise<void> {
  await queryFulfilled.then(({ data }) => dispatch(saveUser(data)), noop);
}

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, CodeRequest>({
      query: body => ({ url: '/auth/code', method: 'POST', body }),
    }),
    verifyCode: build.mutation<Session, CodeVerification>({
      query: body => ({ url: '/auth/verify', method: 'POST', body }),
    }),
    getProfile: build.query<User, void>({ query: () => ({ url: '/me' }), onQueryStarted: saveReturnedUser }),
    updateProfile: build.mutation<User, Profile>({
      query: body => ({ url: '/me', method: 'PATCH', body }),
      onQueryStarted: saveReturnedUser,
      invalidatesTags: ['League'],
    }),
    /** Takes an upload body, or null to remove the picture. */
    setAvatar: build.mutation<User, unknown>({
      query: body => ({ url: '/me/avatar', method: body ? 'PUT' : 'DELETE', body }),
      onQueryStarted: saveReturnedUser,
      invalidatesTags: ['League'],
    }),
    deleteAccount: build.mutation<void, void>({ query: () => ({ url: '/me', method: 'DELETE' }) }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useSetAvatarMutation,
  useDeleteAccountMutation,
} = accountApi;
