import { expect } from '@playwright/test';
import {
  getVisibleText,
  openApp,
  tapControl,
  test,
} from '../support/browser/test';
import { signInUser } from '../support/testApi';

// The content of every tab overflows this height.
test.use({ viewport: { width: 320, height: 300 } });

for (const [tabName, topText] of [
  ['Feed', 'Trending among friends'],
  ['Search', /^Album$/],
  ['Lists', 'Your lists'],
  ['Profile', '@noor'],
]) {
  test(`a tap on the active ${tabName} tab scrolls to the top`, async ({
    page,
  }) => {
    await openApp(page, await signInUser('noor@example.com'));
    await tapControl(page, 'tab', tabName);
    const topElement = getVisibleText(page, topText);
    await topElement.hover();
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(topElement).not.toBeInViewport({ timeout: 500 });
    }).toPass();

    await tapControl(page, 'tab', tabName);

    await expect(topElement).toBeInViewport();
  });
}
