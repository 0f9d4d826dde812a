import { baseApi, buildOwnerTags } from './baseApi';
import { definePagedQuery } from './pagination';

// The user's own diary is computed from the store.
const diaryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDiary: build.infiniteQuery({
      ...definePagedQuery(({ userId, kind }) => ({
        url: `/users/${encodeURIComponent(userId)}/diary`,
        params: { kind },
      })),
      providesTags: (result, error, { userId }) => buildOwnerTags(userId),
    }),
  }),
});

export const { useGetDiaryInfiniteQuery } = diaryApi;
