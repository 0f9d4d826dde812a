import { isRetryableError, isSessionError } from '../api/errors';
import { getMutationType } from './mutations/mutationTypes';
import { findNextMutation } from './queueRules';
import {
  mutationAcknowledged,
  mutationFailed,
  selectMutations,
} from './queueSlice';

/** `row` is the server's version, or null when it is deleted. Its id differs when it already existed. */
function acknowledgeRow(mutation, row) {
  const { entity } = getMutationType(mutation);
  const id = row?.id ?? mutation.rowId;
  return mutationAcknowledged({
    mutationId: mutation.id,
    changes: [{ entity, id, row }],
    idAliases: id === mutation.rowId ? undefined : { [mutation.rowId]: id },
  });
}

/** Returns the action that records the server's answer. Throws when `mutation` must stay pending. */
async function sendMutation(sendRequest, mutation) {
  try {
    const request = getMutationType(mutation).buildRequest(mutation);
    return acknowledgeRow(mutation, await sendRequest(request));
  } catch (error) {
    if (isRetryableError(error) || isSessionError(error)) {
      throw error;
    }
    if (error.code === 'row_deleted') {
      return acknowledgeRow(mutation, null);
    }
    return mutationFailed({ mutationId: mutation.id, code: error.code });
  }
}

/** Sends the queued mutations one at a time, oldest first. */
export function pushMutations() {
  return async (dispatch, getState, { sendRequest }) => {
    let mutation = findNextMutation(selectMutations(getState()));
    while (mutation) {
      dispatch(await sendMutation(sendRequest, mutation));
      mutation = findNextMutation(selectMutations(getState()));
    }
  };
}
