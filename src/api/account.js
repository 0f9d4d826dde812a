import { baseApi } from './baseApi';
import { buildUploadRequest } from './upload';

/** @typedef {import('./generated/api').components['schemas']} Schemas */

/** The `onQueryStarted` of an endpoint that returns an Account: copies it to the session. */
async function storeAccount(argument, { extra, queryFulfilled }) {
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    extra.onAccountChange(result.data);
  }
}

const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query({
      query: () => ({ url: '/me' }),
      onQueryStarted: storeAccount,
    }),
    updateAccount: build.mutation({
      /** @param {Schemas['AccountUpdate']} data */
      query: data => ({ method: 'patch', url: '/me', data }),
      onQueryStarted: storeAccount,
    }),
    changePassword: build.mutation({
      /** @param {Schemas['PasswordChange']} data */
      query: data => ({ method: 'put', url: '/me/password', data }),
      onQueryStarted: storeAccount,
    }),
    uploadAvatar: build.mutation({
      query: file =>
        buildUploadRequest({ method: 'put', url: '/me/avatar', file }),
      onQueryStarted: storeAccount,
    }),
    removeAvatar: build.mutation({
      query: () => ({ method: 'delete', url: '/me/avatar' }),
      onQueryStarted: storeAccount,
    }),
    deleteAccount: build.mutation({
      query: () => ({ method: 'delete', url: '/me' }),
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useDeleteAccountMutation,
  useGetAccountQuery,
  useRemoveAvatarMutation,
  useUpdateAccountMutation,
  useUploadAvatarMutation,
} = accountApi;
