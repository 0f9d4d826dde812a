import cloneDeepWith from 'lodash/cloneDeepWith';
import isEqual from 'lodash/isEqual';
import without from 'lodash/without';
import {
  isCreation,
  isDeletion,
  isReplacement,
} from './mutations/mutationTypes';

/**
 * Returns a Map from each mutation to those that must be acknowledged before it:
 * the previous mutation of its subject and the creations of its dependencies.
 */
function mapPrerequisites(mutations) {
  const creations = new Map(
    mutations
      .filter(isCreation)
      .map(mutation => [mutation.subjectId, mutation]),
  );
  const previousBySubject = new Map();
  const prerequisites = new Map();
  for (const mutation of mutations) {
    const candidates = [
      previousBySubject.get(mutation.subjectId),
      ...mutation.dependencyIds.map(id => creations.get(id)),
    ];
    prerequisites.set(mutation, candidates.filter(Boolean));
    previousBySubject.set(mutation.subjectId, mutation);
  }
  return prerequisites;
}

/** Returns the oldest mutation that can be sent, or undefined. */
export function findNextMutation(mutations) {
  const prerequisites = mapPrerequisites(mutations);
  return mutations.find(
    mutation => !mutation.failure && prerequisites.get(mutation).length === 0,
  );
}

/** Returns a Map from mutation id to its own failure, the failure that it waits on, or null. */
export function mapFailures(mutations) {
  const prerequisites = mapPrerequisites(mutations);
  const failures = new Map();
  function resolveFailure(mutation) {
    if (!failures.has(mutation.id)) {
      const inheritedFailures = prerequisites.get(mutation).map(resolveFailure);
      failures.set(
        mutation.id,
        mutation.failure ?? inheritedFailures.find(Boolean) ?? null,
      );
    }
    return failures.get(mutation.id);
  }
  mutations.forEach(resolveFailure);
  return failures;
}

/** Appends `deletion` and drops the unsendable mutations that change or need its subject. */
function appendDeletion(mutations, deletion) {
  const failures = mapFailures(mutations);
  const isObsolete = ({ id, subjectId, dependencyIds }) =>
    failures.get(id) &&
    [subjectId, ...dependencyIds].includes(deletion.subjectId);
  return [...mutations.filter(queued => !isObsolete(queued)), deletion];
}

/**
 * Appends `mutation`. When earlier mutations of its subject cannot be sent, it takes over
 * their values and replaces them. A creation stays at its index, with the corrected values.
 */
function appendWrite(mutations, mutation) {
  const failures = mapFailures(mutations);
  const unsendableMutations = mutations.filter(
    queued =>
      queued.subjectId === mutation.subjectId && failures.get(queued.id),
  );
  if (unsendableMutations.length === 0) {
    return [...mutations, mutation];
  }
  const values = Object.assign(
    {},
    ...unsendableMutations.map(queued => queued.values),
    mutation.values,
  );
  const correction = {
    values,
    dependencyIds: mutation.dependencyIds,
    failure: null,
  };
  const remainingMutations = mutations
    .filter(
      queued => isCreation(queued) || !unsendableMutations.includes(queued),
    )
    .map(queued =>
      unsendableMutations.includes(queued)
        ? { ...queued, ...correction }
        : queued,
    );
  return [...remainingMutations, { ...mutation, ...correction }];
}

/** Returns the queue with `mutation` at its end, without the mutations that it supersedes. */
export function appendMutation(mutations, mutation) {
  if (isReplacement(mutation)) {
    return [
      ...mutations.filter(queued => queued.subjectId !== mutation.subjectId),
      mutation,
    ];
  }
  return isDeletion(mutation)
    ? appendDeletion(mutations, mutation)
    : appendWrite(mutations, mutation);
}

/**
 * Returns the queue with `failure` set on one mutation. When the user has changed its
 * subject again since, that change corrects it, as it would if it were made now.
 */
export function recordFailure(mutations, mutationId, failure) {
  const failedMutation = mutations.find(({ id }) => id === mutationId);
  if (!failedMutation) {
    return mutations;
  }
  const markedMutations = mutations.map(queued =>
    queued === failedMutation ? { ...failedMutation, failure } : queued,
  );
  const latestMutation = mutations.findLast(
    ({ subjectId }) => subjectId === failedMutation.subjectId,
  );
  return isEqual(latestMutation.values, failedMutation.values)
    ? markedMutations
    : appendMutation(without(markedMutations, latestMutation), latestMutation);
}

/** Returns the queue without the failed mutations of `rowId` and those that need what they create. */
export function discardFailedMutations(mutations, rowId) {
  const failures = mapFailures(mutations);
  const prerequisites = mapPrerequisites(mutations);
  function isDiscarded(mutation) {
    return (
      failures.get(mutation.id) !== null &&
      (mutation.rowId === rowId ||
        prerequisites.get(mutation).some(isDiscarded))
    );
  }
  return mutations.filter(mutation => !isDiscarded(mutation));
}

/** Returns the queue without the failures that block `id`, which identifies a row or a list entry. */
export function clearBlockingFailures(mutations, id) {
  const prerequisites = mapPrerequisites(mutations);
  const retriedMutations = new Set(
    mutations.filter(({ rowId, subjectId }) => [rowId, subjectId].includes(id)),
  );
  // The loop also visits the mutations that it adds.
  for (const mutation of retriedMutations) {
    for (const prerequisite of prerequisites.get(mutation)) {
      retriedMutations.add(prerequisite);
    }
  }
  return mutations.map(mutation =>
    retriedMutations.has(mutation) ? { ...mutation, failure: null } : mutation,
  );
}

/** Returns a deep copy of `value` in which each string that is a key of `idAliases` is replaced. */
export function replaceIds(value, idAliases) {
  const aliases = new Map(Object.entries(idAliases));
  return cloneDeepWith(value, part => aliases.get(part));
}

/** Returns the queue with `existingId` instead of `subjectId`. An earlier deletion of `existingId` no longer applies. */
export function moveToExistingSubject(mutations, { subjectId, existingId }) {
  const remainingMutations = mutations.filter(
    queued => !(queued.subjectId === existingId && isDeletion(queued)),
  );
  return replaceIds(remainingMutations, { [subjectId]: existingId });
}
