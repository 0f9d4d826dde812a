import { test as baseTest, expect } from '@playwright/test';
import { DEVICE_KEYS } from '../../../src/storage/keys';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const IGNORED_MESSAGES = [
  // Chromium logs every failed request, including those that a test expects.
  /^Failed to load resource/,
  // react-native-web prints these for code inside third-party libraries.
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  // The web build of BottomSheetTextInput prints this for every input.
  /^could not find scrollable ref/,
];

/** Playwright's `test`, with a phone's safe areas. It fails when the app logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const messages = [];
    page.on('pageerror', error => messages.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });

    await runTest(page);

    expect(
      messages.filter(
        text => !IGNORED_MESSAGES.some(pattern => pattern.test(text)),
      ),
    ).toEqual([]);
  },
});

/** Loads the preview, signed in as `user` when one is given. */
export async function openApp(page, user) {
  if (user) {
    await page.addInitScript(
      ([key, value]) => {
        // The script also runs on a reload, which must keep what the app stored.
        if (localStorage.length === 0) {
          localStorage.setItem(key, value);
        }
      },
      [DEVICE_KEYS.session, JSON.stringify(user.session)],
    );
  }
  await page.goto(process.env.TEST_PREVIEW_URL);
}

/** A string `name` must match exactly. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first();
}

function isInOffscreenSheet(element) {
  const sheet = element.closest('[role="dialog"]');
  return sheet?.getBoundingClientRect().top >= window.innerHeight;
}

/**
 * A sheet is mounted below the viewport before its animation starts. Playwright considers
 * it stable there, scrolls to it and taps, and the click misses once the sheet moves.
 */
export async function tapElement(locator, options) {
  await expect.poll(() => locator.evaluate(isInOffscreenSheet)).toBe(false);
  await locator.tap(options);
}

export function tapControl(page, role, name) {
  return tapElement(getControl(page, role, name));
}

export function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function fillField(page, label, text) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(text);
}

/** Opens a screen directly. The preview exposes `navigationRef` for this. */
export function navigateTo(page, routeName, params) {
  return page.evaluate(
    route => window.navigationRef.navigate(...route),
    [routeName, params],
  );
}
