import { baseApi } from './baseApi';

/** @typedef {import('./generated/api').components['schemas']} Schemas */

const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      /** @param {Schemas['CodeRequest']} data */
      query: data => ({ method: 'post', url: '/auth/code/request', data }),
    }),
    verifyCode: build.mutation({
      /** @param {Schemas['CodeSignIn']} data */
      query: data => ({ method: 'post', url: '/auth/code/verify', data }),
    }),
    verifyPassword: build.mutation({
      /** @param {Schemas['PasswordSignIn']} data */
      query: data => ({ method: 'post', url: '/auth/login', data }),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useVerifyPasswordMutation,
} = authApi;
