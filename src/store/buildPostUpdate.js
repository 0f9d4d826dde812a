import { createTimestamp } from '../sync/enqueueMutation';
import { omitUnchangedVisibility } from '../sync/omitUnchangedVisibility';

/** Returns the `row` and the `values` of an update. `post` is the version of the log or concert that the user edited. */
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
