import { baseApi } from './baseApi';

/** @typedef {import('./generated/api').components['schemas']} Schemas */

const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation({
      /** @param {Schemas['ReportCreate']} data */
      query: data => ({ method: 'post', url: '/reports', data }),
    }),
  }),
});

export const { useCreateReportMutation } = reportsApi;
