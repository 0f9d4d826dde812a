import uniqueId from 'lodash/uniqueId';
import {
  appendMutation,
  clearBlockingFailures,
  discardFailedMutations,
  findNextMutation,
  mapFailures,
  recordFailure,
} from './queueRules';

const failure = { code: 'validation_failed' };

function buildMutation(type, rowId, fields) {
  return {
    id: uniqueId(),
    type,
    rowId,
    subjectId: rowId,
    dependencyIds: [],
    failure: null,
    ...fields,
  };
}

describe('with a failed item, a log of it and an unrelated log', () => {
  const failedItem = buildMutation('items/create', 'item', { failure });
  const dependentLog = buildMutation('logs/create', 'log', {
    dependencyIds: ['item'],
  });
  const dependentEdit = buildMutation('logs/update', 'log');
  const unrelatedLog = buildMutation('logs/create', 'otherLog');
  const mutations = [failedItem, dependentLog, dependentEdit, unrelatedLog];

  test('the unrelated log is sent next', () => {
    expect(findNextMutation(mutations)).toBe(unrelatedLog);
  });

  test('the dependent mutations inherit the failure', () => {
    expect([...mapFailures(mutations).values()]).toEqual([
      failure,
      failure,
      failure,
      null,
    ]);
  });

  test('discarding the item discards the dependent mutations', () => {
    expect(discardFailedMutations(mutations, 'item')).toEqual([unrelatedLog]);
  });

  test('discarding the log keeps the item', () => {
    expect(discardFailedMutations(mutations, 'log')).toEqual([
      failedItem,
      unrelatedLog,
    ]);
  });
});

describe('clearBlockingFailures', () => {
  const buildEntryMutation = (type, subjectId, fields) =>
    buildMutation(type, 'list', { subjectId, ...fields });
  const mutations = [
    buildMutation('venues/create', 'venue', { failure }),
    buildMutation('concerts/create', 'concert', { dependencyIds: ['venue'] }),
    buildEntryMutation('listEntries/create', 'entry', {
      dependencyIds: ['list', 'concert'],
    }),
    buildEntryMutation('listEntries/update', 'otherEntry', { failure }),
    buildMutation('logs/create', 'log', { failure }),
  ];

  test.each([
    ['log', ['venue', 'otherEntry']],
    ['concert', ['otherEntry', 'log']],
    ['entry', ['otherEntry', 'log']],
    ['otherEntry', ['venue', 'log']],
    ['list', ['log']],
  ])('for the id %s keeps the failures of %j', (id, expectedIds) => {
    const failedIds = clearBlockingFailures(mutations, id)
      .filter(mutation => mutation.failure)
      .map(mutation => mutation.subjectId);

    expect(failedIds).toEqual(expectedIds);
  });
});

describe('appendMutation', () => {
  const edit = buildMutation('logs/update', 'log', { values: { rating: 9 } });

  test('leaves a pending creation unchanged, because it may be in flight', () => {
    const creation = buildMutation('logs/create', 'log', {
      values: { rating: 7 },
    });

    expect(appendMutation([creation], edit)).toEqual([creation, edit]);
  });

  test('corrects a failed creation with the values of an edit', () => {
    const creation = buildMutation('logs/create', 'log', {
      values: { rating: 11 },
      failure,
    });

    expect(appendMutation([creation], edit)).toEqual([
      { ...creation, values: { rating: 9 }, failure: null },
      edit,
    ]);
  });

  test('keeps the visibility change of a failed update that an edit replaces', () => {
    const update = buildMutation('logs/update', 'log', {
      values: { rating: 11, visibility: 'private' },
      failure,
    });

    expect(appendMutation([update], edit)).toEqual([
      { ...edit, values: { rating: 9, visibility: 'private' } },
    ]);
  });

  test('replaces a failed creation with a deletion', () => {
    const creation = buildMutation('logs/create', 'log', { failure });
    const deletion = buildMutation('logs/delete', 'log');

    expect(appendMutation([creation], deletion)).toEqual([deletion]);
  });
});

describe('recordFailure with an edit queued behind the creation', () => {
  const creation = buildMutation('logs/create', 'log', {
    values: { rating: 11 },
  });
  const edit = buildMutation('logs/update', 'log', { values: { rating: 9 } });

  test('sends the creation again with the edited values', () => {
    const mutations = recordFailure([creation, edit], creation.id, failure);

    expect(findNextMutation(mutations)).toEqual({
      ...creation,
      values: { rating: 9 },
    });
  });

  test('stops when the edited values fail too', () => {
    const corrected = recordFailure([creation, edit], creation.id, failure);

    const mutations = recordFailure(corrected, creation.id, failure);

    expect(findNextMutation(mutations)).toBeUndefined();
  });
});
