import pick from 'lodash/pick';
import { assignField } from '../../lib/imports';

/**
 * start → reading → mapping → questions → preview → importing → syncing → done
 *            ↓                                         ↓ ↑
 *        unreadable                                unconfirmed
 *
 * Only a spreadsheet has `mapping`, and only an ambiguous file has `questions`.
 */
export const INITIAL_STATE = {
  status: 'start',
  file: null,
  /** The latest ImportPreview. */
  preview: null,
  /** Identifies the preview request in flight. Any other response is ignored. */
  requestId: null,
  /** The options `kind` and `mapping` of a spreadsheet. */
  columnOptions: null,
  questions: [],
  /** The options that answer `questions`. */
  answers: {},
  /** From 0 to 1. */
  uploadProgress: 0,
  /** Whether the server may have committed an attempt that failed on the phone. */
  hasUnconfirmedAttempt: false,
  result: null,
  error: null,
};

function getStatusAfterPreview(preview, isMappingConfirmed) {
  const needsMapping = !isMappingConfirmed || preview.missingFields.length > 0;
  if (preview.format === 'spreadsheet' && needsMapping) {
    return 'mapping';
  }
  return preview.questions.length > 0 ? 'questions' : 'preview';
}

function receivePreview(state, { preview, isMappingConfirmed }) {
  return {
    ...state,
    status: getStatusAfterPreview(preview, isMappingConfirmed),
    preview,
    requestId: null,
    columnOptions: preview.options.mapping
      ? pick(preview.options, 'kind', 'mapping')
      : null,
    // The server omits answered questions, which Back shows again.
    questions:
      state.status === 'questions' ? state.questions : preview.questions,
  };
}

function failPreview(state, { error }) {
  const status = state.status === 'reading' ? 'unreadable' : state.status;
  return { ...state, status, requestId: null, error };
}

/** Only a 4xx response proves that the server did not commit the import. */
function failImport(state, { error }) {
  const isRefused = error.status >= 400 && error.status < 500;
  return isRefused && !state.hasUnconfirmedAttempt
    ? { ...state, status: 'preview', error }
    : { ...state, status: 'unconfirmed', hasUnconfirmedAttempt: true, error };
}

function returnToPreviousStep(state) {
  const { status, questions, columnOptions } = state;
  const idleState = { ...state, requestId: null, error: null };
  if (status === 'importing') {
    return state;
  }
  if (status === 'preview' && questions.length > 0) {
    return { ...idleState, status: 'questions' };
  }
  if (['preview', 'questions'].includes(status) && columnOptions) {
    return { ...idleState, status: 'mapping' };
  }
  return INITIAL_STATE;
}

function mapColumn(state, { columnIndex, field }) {
  const { kind, mapping } = state.columnOptions;
  return {
    ...state,
    // The response in flight would restore the previous mapping.
    requestId: null,
    columnOptions: { kind, mapping: assignField(mapping, columnIndex, field) },
  };
}

export function importReducer(state, action) {
  const isCurrentRequest = action.requestId === state.requestId;
  switch (action.type) {
    case 'fileChosen':
      return { ...INITIAL_STATE, status: 'reading', file: action.file };
    case 'fileRefused':
      return failPreview(state, action);
    case 'previewRequested':
      return { ...state, requestId: action.requestId, error: null };
    case 'previewReceived':
      return isCurrentRequest ? receivePreview(state, action) : state;
    case 'previewFailed':
      return isCurrentRequest ? failPreview(state, action) : state;
    case 'columnMapped':
      return mapColumn(state, action);
    case 'questionAnswered':
      return {
        ...state,
        requestId: null,
        answers: { ...state.answers, [action.option]: action.value },
      };
    case 'importRequested':
      return { ...state, status: 'importing', uploadProgress: 0, error: null };
    case 'uploadProgressed':
      return { ...state, uploadProgress: action.progress };
    case 'importFailed':
      return failImport(state, action);
    case 'importSucceeded':
      return { ...state, status: 'syncing', result: action.result };
    case 'syncEnded':
      return { ...state, status: 'done' };
    case 'backPressed':
      return returnToPreviousStep(state);
    default:
      throw new Error(`action.type is unknown, received ${action.type}`);
  }
}

/** Returns the ImportOptions that the user chose. It omits answers to questions that no longer apply. */
export function selectOptions({ columnOptions, questions, answers }) {
  const optionNames = questions.map(question => question.option);
  return { ...columnOptions, ...pick(answers, optionNames) };
}

export function selectUnansweredCount({ questions, answers }) {
  return questions.filter(
    ({ option }) => String(answers[option] ?? '').trim() === '',
  ).length;
}
