// Draws the icons and the splash image into src/assets. Run it with `npx tsx dev/brand/renderIcons.js`.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/chromium';
import { themeColors } from '../../src/styles/tokens';
import { ROOT_DIRECTORY } from '../stack/paths';

const { header: BLACK, onHeader: WHITE, headerAccent: GREEN } = themeColors.light;

/** Returns the mark on a 100-unit canvas: a route in the shape of an F, from a start ring to a destination dot. */
function drawMark({ color, accentColor = color, scale }) {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="${color}" stroke-linecap="round">
      <path d="M27 66V34a18 18 0 0 1 18-18h11M27 48h29" stroke-width="11" />
      <circle cx="27" cy="81" r="10" stroke-width="8.5" />
      <circle cx="77" cy="16" r="10.5" fill="${accentColor}" stroke="none" />
    </g>`;
}

const drawTile = (color, radius) => `<rect width="100" height="100" rx="${radius}" fill="${color}" />`;

const logo = drawTile(WHITE, 27) + drawMark({ color: BLACK, accentColor: themeColors.light.switchOn, scale: 0.58 });

// Android crops an adaptive icon to its central 61%, and draws a notification icon from its alpha channel only.
const IMAGES = [
  { name: 'icon', size: 1024, svg: drawTile(BLACK, 0) + drawMark({ color: WHITE, accentColor: GREEN, scale: 0.6 }) },
  { name: 'adaptive-icon', size: 1024, svg: drawMark({ color: WHITE, accentColor: GREEN, scale: 0.42 }) },
  { name: 'notification-icon', size: 96, svg: drawMark({ color: WHITE, scale: 0.92 }) },
  { name: 'logo', size: 384, svg: logo },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, svg } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${svg}</svg></body>`,
    );
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'src/assets', `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
