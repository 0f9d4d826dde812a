import cloneDeepWith from 'lodash/cloneDeepWith';
import { isCreation, isDeletion } from './mutations/mutationTypes';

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
      const inherited = prerequisites.get(mutation).map(resolveFailure);
      failures.set(
        mutation.id,
        mutation.failure ?? inherited.find(Boolean) ?? null,
      );
    }
    return failures.get(mutation.id);
  }
  mutations.forEach(resolveFailure);
  return failures;
}

/**
 * Returns the queue with `mutation` at its end. When earlier mutations of its subject
 * cannot be sent, `mutation` takes over their values and replaces them. A creation
 * stays, with the corrected values, unless `mutation` deletes its subject.
 */
export function appendMutation(mutations, mutation) {
  const failures = mapFailures(mutations);
  const replaced = mutations.filter(
    queued =>
      queued.subjectId === mutation.subjectId && failures.get(queued.id),
  );
  if (replaced.length === 0) {
    return [...mutations, mutation];
  }
  const remaining = mutations.filter(queued => !replaced.includes(queued));
  if (isDeletion(mutation)) {
    return [...remaining, mutation];
  }
  const values = Object.assign(
    {},
    ...replaced.map(queued => queued.values),
    mutation.values,
  );
  const correction = {
    values,
    dependencyIds: mutation.dependencyIds,
    failure: null,
  };
  const corrected = [...replaced.filter(isCreation), mutation].map(queued => ({
    ...queued,
    ...correction,
  }));
  return [...remaining, ...corrected];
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

/** Returns a deep copy of `value` in which each string that is a key of `idAliases` is replaced. */
export function replaceIds(value, idAliases) {
  const aliases = new Map(Object.entries(idAliases));
  return cloneDeepWith(value, part => aliases.get(part));
}
