import { createTimestamp, enqueueMutation } from '../sync/enqueueMutation';
import { omitUnchangedVisibility } from '../sync/omitUnchangedVisibility';

// A post is a log or a concert.

/** Returns the `row` and the `values` of an update. `post` is the version that the user edited. */
export function buildPostUpdate(post, values) {
  return dispatch => ({
    row: {
      ...post,
      ...values,
      updatedAt: dispatch(createTimestamp(post.updatedAt)),
    },
    values: omitUnchangedVisibility(values, post),
  });
}

export function enqueuePostDeletion(type, post) {
  return dispatch => {
    const updatedAt = dispatch(createTimestamp(post.updatedAt));
    return dispatch(enqueueMutation({ type, rowId: post.id, updatedAt }));
  };
}
