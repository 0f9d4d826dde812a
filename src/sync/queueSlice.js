import { createSlice, original } from '@reduxjs/toolkit';
import unionBy from 'lodash/unionBy';
import { changesPulled } from './changesPulled';
import {
  appendMutation,
  clearBlockingFailures,
  discardFailedMutations,
  moveToExistingSubject,
  recordFailure,
  replaceIds,
} from './queueRules';
import { replaceQueuedItems } from './replaceEmbeddedItems';

export const queueSlice = createSlice({
  name: 'queue',
  initialState: {
    mutations: [],
    /** Acknowledged changes stay here until the cache of confirmed rows contains them. */
    uncachedChanges: [],
    lastAcknowledgedId: null,
    /** The server's clock minus the phone's clock. */
    clockOffsetMs: 0,
    /** Maps an id that the phone generated to the id of the existing row that the server returned. */
    idAliases: {},
  },
  reducers: {
    mutationQueued(state, { payload: mutation }) {
      const { mutations, idAliases } = original(state);
      state.mutations = appendMutation(
        mutations,
        replaceIds(mutation, idAliases),
      );
    },
    mutationsRolledBack(state, { payload: previousMutations }) {
      state.mutations = previousMutations;
    },
    /** The queued mutations may have failed only because the server lacked these writes. */
    recoveryMutationsQueued(state, { payload: mutations }) {
      state.mutations = [...mutations, ...original(state).mutations].map(
        mutation => ({ ...mutation, failure: null }),
      );
    },
    mutationAcknowledged(state, { payload }) {
      const { mutationId, changes, idAliases } = payload;
      const remainingMutations = original(state).mutations.filter(
        ({ id }) => id !== mutationId,
      );
      state.mutations = idAliases
        ? replaceIds(remainingMutations, idAliases)
        : remainingMutations;
      state.uncachedChanges = unionBy(
        changes,
        original(state).uncachedChanges,
        'id',
      );
      state.lastAcknowledgedId = mutationId;
      Object.assign(state.idAliases, idAliases);
    },
    existingSubjectFound(state, { payload }) {
      state.mutations = moveToExistingSubject(
        original(state).mutations,
        payload,
      );
      state.idAliases[payload.subjectId] = payload.existingId;
    },
    /** Drops the creation of `subjectId` and moves what depends on it to `existingId`. */
    existingSubjectChosen(state, { payload: { subjectId, existingId } }) {
      state.mutations = replaceIds(
        original(state).mutations.filter(
          queued => queued.subjectId !== subjectId,
        ),
        { [subjectId]: existingId },
      );
      state.idAliases[subjectId] = existingId;
    },
    mutationFailed(state, { payload: { mutationId, code } }) {
      state.mutations = recordFailure(original(state).mutations, mutationId, {
        code,
      });
    },
    failuresCleared(state) {
      for (const mutation of state.mutations) {
        mutation.failure = null;
      }
    },
    blockingFailuresCleared(state, { payload: id }) {
      state.mutations = clearBlockingFailures(original(state).mutations, id);
    },
    failedMutationsDiscarded(state, { payload: rowId }) {
      state.mutations = discardFailedMutations(
        original(state).mutations,
        rowId,
      );
    },
    confirmedRowsCached(state) {
      state.uncachedChanges = [];
    },
    clockOffsetMeasured(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
  },
  extraReducers: builder =>
    builder.addCase(changesPulled, (state, { payload: { changes } }) => {
      state.mutations = replaceQueuedItems(original(state).mutations, changes);
    }),
  selectors: {
    selectMutations: state => state.mutations,
    selectClockOffsetMs: state => state.clockOffsetMs,
    selectResolvedId: (state, id) => state.idAliases[id] ?? id,
  },
});

export const {
  blockingFailuresCleared,
  clockOffsetMeasured,
  confirmedRowsCached,
  existingSubjectChosen,
  existingSubjectFound,
  failedMutationsDiscarded,
  failuresCleared,
  mutationAcknowledged,
  mutationFailed,
  mutationQueued,
  mutationsRolledBack,
  recoveryMutationsQueued,
} = queueSlice.actions;

export const { selectClockOffsetMs, selectMutations, selectResolvedId } =
  queueSlice.selectors;
