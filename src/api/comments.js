import remove from 'lodash/remove';
import { baseApi } from './baseApi';
import { definePagedQuery } from './pagination';
import { getPostUrl, refetchPost } from './posts';

/** After a successful write, calls `updatePages(pages, responseBody)` on the cached comments and refetches the post's counts. */
async function applyWrite(postKey, { dispatch, queryFulfilled }, updatePages) {
  const result = await queryFulfilled.catch(() => null);
  if (!result) {
    return;
  }
  dispatch(
    baseApi.util.updateQueryData('getComments', postKey, data => {
      if (data) {
        updatePages(data.pages, result.data);
      }
    }),
  );
  dispatch(refetchPost(postKey));
}

const commentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getComments: build.infiniteQuery({
      ...definePagedQuery(postKey => ({
        url: `${getPostUrl(postKey)}/comments`,
      })),
      providesTags: ['Relationships'],
    }),
    createComment: build.mutation({
      query: ({ postKey, id, text }) => ({
        method: 'post',
        url: `${getPostUrl(postKey)}/comments`,
        data: { id, text },
      }),
      onQueryStarted: ({ postKey }, lifecycle) =>
        applyWrite(postKey, lifecycle, (pages, comment) =>
          pages.at(-1).items.push(comment),
        ),
    }),
    deleteComment: build.mutation({
      query: ({ id }) => ({ method: 'delete', url: `/comments/${id}` }),
      onQueryStarted: ({ postKey, id }, lifecycle) =>
        applyWrite(postKey, lifecycle, pages =>
          pages.forEach(page => remove(page.items, { id })),
        ),
    }),
  }),
});

export const {
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useGetCommentsInfiniteQuery,
} = commentsApi;
