import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

const ROW_HEIGHT = 68;
const LIST_HEIGHT = 700;

function getEntryRows() {
  return screen.getAllByLabelText(/^No\. \d+,/);
}

/** Waits until List Editor shows entries with `titles`, numbered from 1. */
export function waitForEntries(titles) {
  const expectedLabels = titles.map((title, index) =>
    expect.stringContaining(`No. ${index + 1}, ${title},`),
  );
  return waitFor(() =>
    expect(getEntryRows().map(row => row.props.accessibilityLabel)).toEqual(
      expectedLabels,
    ),
  );
}

export async function performEntryAction(position, actionName) {
  await act(async () =>
    fireEvent(getEntryRows()[position - 1], 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

function fireLayout(element, y, height) {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y, width: 390, height } },
  });
}

function waitForFrames() {
  return act(() => new Promise(resolve => setTimeout(resolve, 100)));
}

export async function dragEntry(fromPosition, toPosition) {
  const rows = getEntryRows();
  fireLayout(screen.getByTestId('entry-list'), 0, LIST_HEIGHT);
  rows.forEach((row, index) => fireLayout(row, index * ROW_HEIGHT, ROW_HEIGHT));
  fireEvent(rows[fromPosition - 1], 'longPress');
  await waitForFrames();

  const y = (fromPosition - 0.5) * ROW_HEIGHT;
  const translationY = (toPosition - fromPosition) * ROW_HEIGHT;
  fireGestureHandler(getByGestureTestId('reorder-pan'), [
    { state: State.BEGAN, y },
    { state: State.ACTIVE, y },
    { translationY },
    { state: State.END, translationY },
  ]);
}
