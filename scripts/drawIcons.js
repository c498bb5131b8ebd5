import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { lightColors } from '../src/theme/colors.js';
import { findBrowser } from './lib/findBrowser.js';

// Redraws the app's icons from assets/emblem.svg. Android crops its icon to the middle two thirds.
const ICONS = [
  { name: 'icon', size: 1024, scale: 0.92, background: lightColors.header },
  { name: 'favicon', size: 96, scale: 1.1, background: lightColors.header },
  { name: 'emblem', size: 1024, scale: 0.66, background: 'transparent' },
];

const browser = await chromium.launch({ executablePath: findBrowser() });
const emblem = readFileSync('assets/emblem.svg', 'utf8');
for (const { name, size, scale, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden; background: ${background} } svg { scale: ${scale} }</style>${emblem}`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
