import { baseApi } from './baseApi';
import { dispatchOnSuccess } from './dispatchOnSuccess';
import { definePagedQuery, getPagedItems } from './pagination';

function markRecipient({ listId, userId }) {
  return baseApi.util.updateQueryData('getRecipients', listId, data => {
    const recipient = getPagedItems(data).find(({ id }) => id === userId);
    if (recipient) {
      recipient.isShared = true;
    }
  });
}

const sharesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getRecipients: build.infiniteQuery({
      ...definePagedQuery(listId => ({ url: `/lists/${listId}/recipients` })),
      providesTags: ['Blocks'],
    }),
    getSharedLists: build.infiniteQuery({
      ...definePagedQuery(() => ({ url: '/shared-lists' })),
      providesTags: ['Relationships'],
    }),
    sendList: build.mutation({
      query: ({ listId, userId }) => ({
        method: 'put',
        url: `/lists/${listId}/shares/${userId}`,
      }),
      onQueryStarted: dispatchOnSuccess(markRecipient),
    }),
  }),
});

export const {
  useGetRecipientsInfiniteQuery,
  useGetSharedListsInfiniteQuery,
  useSendListMutation,
} = sharesApi;
