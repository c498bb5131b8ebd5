import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { lightColors } from '../src/theme/colors.js';
import { findBrowser } from './lib/findBrowser.js';

// Redraws the app's icons from assets/emblem.svg. Android crops its icon to the middle two thirds.
const ICONS = [
  { name: 'assets/icon', size: 1024, scale: 0.92, background: lightColors.header },
  { name: 'assets/favicon', size: 96, scale: 1.1, background: lightColors.header },
  { name: 'assets/emblem', size: 1024, scale: 0.66, background: 'transparent' },
  { name: 'public/icon-192', size: 192, scale: 0.92, background: lightColors.header },
  { name: 'public/icon-512', size: 512, scale: 0.92, background: lightColors.header },
  { name: 'public/icon-maskable', size: 512, scale: 0.72, background: lightColors.header },
];

const browser = await chromium.launch({ executablePath: findBrowser() });
const emblem = readFileSync('assets/emblem.svg', 'utf8');
for (const { name, size, scale, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden; background: ${background} } svg { scale: ${scale} }</style>${emblem}`,
  );
  await page.screenshot({ path: `${name}.png`, omitBackground: true });
}
await browser.close();
