import { baseApi } from './baseApi';
import { definePagedQuery } from './pagination';

const notificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getNotifications: build.infiniteQuery({
      ...definePagedQuery(() => ({ url: '/notifications' })),
      providesTags: ['Relationships'],
    }),
    markNotificationsRead: build.mutation({
      query: newestId => ({
        method: 'post',
        url: '/notifications/read',
        data: { newestId },
      }),
    }),
  }),
});

export const {
  useGetNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;
