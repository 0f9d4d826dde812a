import { NETWORK_ERROR } from '../../api/errors';
import {
  importReducer,
  INITIAL_STATE,
  selectUnansweredCount,
  selectOptions,
} from './importReducer';

const FILE_CHOSEN = { type: 'fileChosen', file: { name: 'shows.csv' } };
const BACK_PRESSED = { type: 'backPressed' };
const COLUMN_OPTIONS = { kind: 'concert', mapping: ['date', 'venue'] };
const SPREADSHEET = { format: 'spreadsheet', options: COLUMN_OPTIONS };
const CITY_QUESTION = { option: 'defaultCity' };
const RATE_LIMIT_ERROR = { status: 429, code: 'rate_limited' };

function reduceActions(...actions) {
  return [FILE_CHOSEN, ...actions.flat()].reduce(importReducer, INITIAL_STATE);
}

function buildPreviewActions(fields, isMappingConfirmed = true) {
  const preview = {
    format: 'rate_your_music',
    options: {},
    missingFields: [],
    questions: [],
    ...fields,
  };
  return [
    { type: 'previewRequested', requestId: '1' },
    { type: 'previewReceived', requestId: '1', preview, isMappingConfirmed },
  ];
}

function buildFailureActions(error) {
  return [{ type: 'importRequested' }, { type: 'importFailed', error }];
}

test.each([
  ['a recognized export', 'preview', {}, false],
  ['an ambiguous export', 'questions', { questions: [CITY_QUESTION] }, false],
  ['a new spreadsheet', 'mapping', SPREADSHEET, false],
  ['a mapped spreadsheet', 'preview', SPREADSHEET, true],
  [
    'an incomplete mapping',
    'mapping',
    { ...SPREADSHEET, missingFields: ['date'] },
    true,
  ],
])(
  'the preview of %s leads to %s',
  (description, expected, fields, isMappingConfirmed) => {
    const state = reduceActions(
      buildPreviewActions(fields, isMappingConfirmed),
    );

    expect(state.status).toBe(expected);
  },
);

test('ignores a preview that arrives after Back', () => {
  const [requested, received] = buildPreviewActions();

  expect(reduceActions(requested, BACK_PRESSED, received)).toBe(INITIAL_STATE);
});

describe('after a question is answered', () => {
  const actions = [
    ...buildPreviewActions({ ...SPREADSHEET, questions: [CITY_QUESTION] }),
    { type: 'questionAnswered', option: 'defaultCity', value: 'Chicago' },
    ...buildPreviewActions(SPREADSHEET),
  ];

  test('the options have the mapping and the answer', () => {
    expect(selectOptions(reduceActions(actions))).toEqual({
      ...COLUMN_OPTIONS,
      defaultCity: 'Chicago',
    });
  });

  test('Back shows the question with its answer', () => {
    expect(reduceActions(actions, BACK_PRESSED)).toMatchObject({
      status: 'questions',
      questions: [CITY_QUESTION],
      answers: { defaultCity: 'Chicago' },
    });
  });

  test('a mapping that needs no answer omits it from the options', () => {
    const state = reduceActions(
      actions,
      BACK_PRESSED,
      BACK_PRESSED,
      buildPreviewActions(SPREADSHEET),
    );

    expect(selectOptions(state)).toEqual(COLUMN_OPTIONS);
  });
});

test.each([
  ['splitsAtCommas', false, 0],
  ['splitsAtCommas', undefined, 1],
  ['defaultCity', '  ', 1],
])('selectUnansweredCount for %s = %j is %s', (option, value, expected) => {
  const state = { questions: [{ option }], answers: { [option]: value } };

  expect(selectUnansweredCount(state)).toBe(expected);
});

test.each([
  ['a refusal', 'preview', [RATE_LIMIT_ERROR]],
  ['a timeout', 'unconfirmed', [NETWORK_ERROR]],
  ['a server error', 'unconfirmed', [{ status: 503 }]],
  [
    'a refusal after a timeout',
    'unconfirmed',
    [NETWORK_ERROR, RATE_LIMIT_ERROR],
  ],
])('%s of the import leads to %s', (description, expected, errors) => {
  const state = reduceActions(
    buildPreviewActions(),
    errors.flatMap(buildFailureActions),
  );

  expect(state.status).toBe(expected);
});

test('ignores Back while the import is in flight', () => {
  const state = reduceActions(
    buildPreviewActions(),
    { type: 'importRequested' },
    BACK_PRESSED,
  );

  expect(state.status).toBe('importing');
});
