import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../lib/errorMessages';

const SHORT_DURATION_MS = 2500;
export const LONG_DURATION_MS = 6000;

/** Confirms a change. `action` is `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

/** Confirms a queued save of `rowId`. It becomes an error message when the server refuses that save. */
export function showSaveToast(message, rowId) {
  Toast.show({
    type: 'save',
    text1: message,
    props: { rowId },
    visibilityTime: SHORT_DURATION_MS,
  });
}

export function showErrorToast(error) {
  Toast.show({
    type: 'error',
    text1: getErrorMessage(error),
    visibilityTime: LONG_DURATION_MS,
  });
}
