import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIR ?? path.join(ROOT_DIRECTORY, 'screenshots');
const COLOR_SCHEMES = ['dark', 'light'];
const PHONE_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 400;

/** Saves `<name>-<scheme>-<width>.png` in light and dark; a phone's page also at both phone widths. */
export async function captureScreen(page, name) {
  const initialViewport = page.viewportSize();
  const isPhone = PHONE_VIEWPORTS.some(({ width }) => width === initialViewport.width);

  for (const viewport of isPhone ? PHONE_VIEWPORTS : [initialViewport]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${viewport.width}.png`) });
    }
  }
  await page.setViewportSize(initialViewport);
}
