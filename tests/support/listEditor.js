import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const ROW_HEIGHT = 68;
const LIST_HEIGHT = 700;
const FRAMES_PER_STEP = 10;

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

/** Counts frames, because a fixed delay can pass without a frame on a busy machine. */
async function waitForFrames() {
  for (let frameIndex = 0; frameIndex < FRAMES_PER_STEP; frameIndex++) {
    await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
  }
}

/** fireGestureHandler sends all events in one frame, but the list moves a row by one position a frame. */
export async function dragEntry(fromPosition, toPosition) {
  fireLayout(screen.getByTestId('entry-list'), 0, LIST_HEIGHT);
  screen
    .getAllByTestId('entry-cell')
    .forEach((cell, index) => fireLayout(cell, index * ROW_HEIGHT, ROW_HEIGHT));
  await waitForFrames();

  const { handlers } = getByGestureTestId('reorder-pan');
  const y = (fromPosition - 0.5) * ROW_HEIGHT;
  // A pan begins on touch, before the long press. The list releases a row whose pan has not begun.
  handlers.onBegin({ state: State.BEGAN, y, translationY: 0 });
  fireEvent(getEntryRows()[fromPosition - 1], 'longPress');
  await waitForFrames();
  for (const position of [...range(fromPosition, toPosition), toPosition]) {
    const translationY = (position - fromPosition) * ROW_HEIGHT;
    handlers.onUpdate({ state: State.ACTIVE, translationY });
    await waitForFrames();
  }
  handlers.onEnd({ state: State.END });
}
