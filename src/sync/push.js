import { isRetryableError, isSessionError } from '../api/errors';
import { findClearedBookmarks } from '../lib/bookmarks';
import { selectConfirmedRow, selectConfirmedRows } from './confirmedRows';
import { entities } from './entities';
import { getMutationType } from './mutations/mutationTypes';
import { findNextMutation } from './queueRules';
import {
  existingSubjectFound,
  mutationAcknowledged,
  mutationFailed,
  selectMutations,
} from './queueSlice';

/** `row` is the server's version, or null when it is deleted. Its id differs when it already existed. */
function acknowledgeRow(mutation, row) {
  const { entity } = getMutationType(mutation);
  const { id: mutationId, rowId: id } = mutation;
  if (!row || row.id === id) {
    return mutationAcknowledged({ mutationId, changes: [{ entity, id, row }] });
  }
  const changes = [{ entity, id, row: null }];
  if (!entities[entity].isShared) {
    changes.push({ entity, id: row.id, row });
  }
  return mutationAcknowledged({
    mutationId,
    changes,
    idAliases: { [id]: row.id },
  });
}

/** The server also deleted the bookmark that `log` clears, which only the next pull would report. */
function acknowledgeLog({ id: mutationId }, log) {
  return (dispatch, getState) => {
    const bookmarks = selectConfirmedRows(getState(), 'bookmarks');
    const deletions = findClearedBookmarks(bookmarks, log).map(({ id }) => ({
      entity: 'bookmarks',
      id,
      row: null,
    }));
    const changes = [{ entity: 'logs', id: log.id, row: log }, ...deletions];
    dispatch(mutationAcknowledged({ mutationId, changes }));
  };
}

/** `subject` is the server's version of the mutation's subject, or null when it is deleted. */
function acknowledgeSubject(mutation, subject) {
  const { entity, applyResponse } = getMutationType(mutation);
  if (entity === 'logs' && subject?.id === mutation.rowId) {
    return acknowledgeLog(mutation, subject);
  }
  if (!applyResponse) {
    return acknowledgeRow(mutation, subject);
  }
  return (dispatch, getState) => {
    const row = selectConfirmedRow(getState(), entity, mutation.rowId);
    dispatch(acknowledgeRow(mutation, applyResponse(row, mutation, subject)));
  };
}

function recordRefusal(mutation, { code, existingId }) {
  if (code === 'row_deleted') {
    return acknowledgeRow(mutation, null);
  }
  if (code === 'entry_deleted') {
    return acknowledgeSubject(mutation, null);
  }
  if (existingId && existingId !== mutation.subjectId) {
    // The creation stays queued. Sent again with `existingId`, it returns the existing subject.
    return existingSubjectFound({ subjectId: mutation.subjectId, existingId });
  }
  return mutationFailed({ mutationId: mutation.id, code });
}

/** Resolves with the server's version of the mutation's subject. */
async function writeSubject(sendRequest, mutation) {
  const { buildRequest, buildConflictRequest } = getMutationType(mutation);
  const subject = await sendRequest(buildRequest(mutation));
  const conflictRequest = buildConflictRequest?.(mutation, subject);
  return conflictRequest ? sendRequest(conflictRequest) : subject;
}

/** Returns the action that records the server's answer. Throws when `mutation` must stay pending. */
async function sendMutation(sendRequest, mutation) {
  try {
    const subject = await writeSubject(sendRequest, mutation);
    return acknowledgeSubject(mutation, subject);
  } catch (error) {
    if (isRetryableError(error) || isSessionError(error)) {
      throw error;
    }
    return recordRefusal(mutation, error);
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
