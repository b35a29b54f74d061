import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/chromium';
import { COLORS } from '../src/theme/tokens';

// Android masks an adaptive icon to a circle of 61% of its width, so that layer is scaled down.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, scale: 1, background: COLORS.light.header },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.68, background: 'transparent' },
  { fileName: 'logo.png', size: 512, scale: 1, background: 'transparent' },
];

const svg = readFileSync('assets/source/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { fileName, size, scale, background } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0; background: ${background} } svg { display: block; scale: ${scale} }</style>${svg}`,
  );
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: background === 'transparent' });
}
await browser.close();
