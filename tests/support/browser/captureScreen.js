import path from 'node:path';
import { expect } from '@playwright/test';
import { findScreenViolations } from './findScreenViolations';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const ANIMATION_DURATION_MS = 800;
const LAYOUT_DURATION_MS = 350;

const SMALL_PHONE = { width: 320, height: 640 };
const REGULAR_PHONE = { width: 390, height: 844 };

// The last variant is the default, so that the test continues in it.
const VARIANTS = [
  { viewport: SMALL_PHONE, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'dark' },
  { viewport: REGULAR_PHONE, colorScheme: 'dark' },
  { viewport: REGULAR_PHONE, colorScheme: 'light' },
];

/**
 * Writes screenshots/<color scheme>-<width>/<name>.png for both color schemes and widths.
 * A violation fails the test without stopping it, so its later screens are still captured.
 * `isMidGesture` skips the checks, because a dragged or swiped row crosses the screen's edge.
 */
export async function captureScreen(page, name, { isMidGesture = false } = {}) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const { viewport, colorScheme } of VARIANTS) {
    const fileName = `${colorScheme}-${viewport.width}/${name}.png`;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    // The layout does not depend on the color scheme.
    if (colorScheme === 'dark' && !isMidGesture) {
      expect.soft(await findScreenViolations(page), fileName).toEqual([]);
    }
  }
}
