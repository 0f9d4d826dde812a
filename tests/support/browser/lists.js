import { getControl, openApp, tapButton, tapControl } from './test';
import { dispatchTouchDrag, getCenter } from './touch';

const HOLD_DURATION_MS = 700;
const SWIPE_DISTANCE = 190;

export async function openLists(page, user) {
  await openApp(page, user);
  await tapControl(page, 'tab', 'Lists');
}

export async function openListEditor(page, user, title = 'Favourites') {
  await openLists(page, user);
  await tapButton(page, new RegExp(title));
  await getControl(page, 'button', 'View list').waitFor();
}

export function getEntryRow(page, position) {
  return page.locator(`[aria-label^="No. ${position},"]`);
}

/** Long-presses the row at `position` and moves it. `options` are those of dispatchTouchDrag. */
export async function dragEntry(page, position, options) {
  await dispatchTouchDrag(page, {
    startPoint: await getCenter(getEntryRow(page, position)),
    startDelayMs: HOLD_DURATION_MS,
    endDelayMs: HOLD_DURATION_MS,
    ...options,
  });
}

export async function swipeEntry(page, position, options) {
  const startPoint = await getCenter(getEntryRow(page, position));
  const endPoint = { ...startPoint, x: startPoint.x - SWIPE_DISTANCE };
  await dispatchTouchDrag(page, { startPoint, endPoint, ...options });
}
