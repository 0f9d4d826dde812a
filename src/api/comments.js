import remove from 'lodash/remove';
import { baseApi } from './baseApi';
import { dispatchOnSuccess } from './dispatchOnSuccess';
import { definePagedQuery } from './pagination';
import { getPostUrl, observePostRequest, refetchPost } from './posts';

/** Calls `updatePages(pages)` on the cached comments and refetches the post's counts. */
function updateCachedComments(postKey, updatePages) {
  return dispatch => {
    dispatch(
      baseApi.util.updateQueryData('getComments', postKey, data => {
        if (data) {
          updatePages(data.pages);
        }
      }),
    );
    dispatch(refetchPost(postKey));
  };
}

const commentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getComments: build.infiniteQuery({
      ...definePagedQuery(postKey => ({
        url: `${getPostUrl(postKey)}/comments`,
      })),
      providesTags: ['Relationships'],
      onQueryStarted: observePostRequest,
    }),
    createComment: build.mutation({
      query: ({ postKey, id, text }) => ({
        method: 'post',
        url: `${getPostUrl(postKey)}/comments`,
        data: { id, text },
      }),
      async onQueryStarted({ postKey }, lifecycle) {
        const comment = await observePostRequest(postKey, lifecycle);
        if (comment) {
          lifecycle.dispatch(
            updateCachedComments(postKey, pages =>
              pages.at(-1).items.push(comment),
            ),
          );
        }
      },
    }),
    deleteComment: build.mutation({
      query: ({ id }) => ({ method: 'delete', url: `/comments/${id}` }),
      onQueryStarted: dispatchOnSuccess(({ postKey, id }) =>
        updateCachedComments(postKey, pages =>
          pages.forEach(page => remove(page.items, { id })),
        ),
      ),
    }),
  }),
});

export const {
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useGetCommentsInfiniteQuery,
} = commentsApi;
