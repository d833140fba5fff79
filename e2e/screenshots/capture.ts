// Writes every screen state to screenshots/<size>-<scheme>/. It makes no assertions.
import { test } from '@playwright/test';

import { AppDriver } from '../appDriver';
import { SCENES } from './scenes';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const SETTLE_DURATION_MS = 800;

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;

    test.describe(variant, () => {
      test.use({ viewport, colorScheme, actionTimeout: 15_000 });

      for (const [sceneName, runScene] of Object.entries(SCENES)) {
        test(sceneName, async ({ page }) => {
          const app = new AppDriver(page);
          await app.launch();
          await runScene(app, async (name, anchorText) => {
            if (anchorText) await app.getText(anchorText).scrollIntoViewIfNeeded();
            await page.waitForTimeout(SETTLE_DURATION_MS);
            await page.screenshot({ path: `screenshots/${variant}/${sceneName}-${name}.png` });
          });
        });
      }
    });
  }
}
