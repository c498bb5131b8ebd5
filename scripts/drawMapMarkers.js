// Draws the marker images that Streets uses, and their index: node scripts/drawMapMarkers.js
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { KINDS } from '../src/data/kinds.js';
import { lightColors } from '../src/theme/colors.js';
import { lightMapColors as colors } from '../src/theme/mapColors.js';
import { TOUCH_TARGET } from '../src/theme/sizes.js';
import {
  CLUSTER_IMAGE_COUNTS,
  clusterImageName,
  clusterSize,
  PIN_SIZE,
  pinImageName,
} from '../src/domain/map/markers.js';
import { findBrowser } from './lib/findBrowser.js';
import { fromRoot } from './lib/paths.js';

const FOLDER = fromRoot('assets/map');
const ICONS = fromRoot('node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
const GLYPHS = JSON.parse(readFileSync(`${ICONS}/glyphmaps/Ionicons.json`, 'utf8'));
const DENSITIES = [1, 2, 3];
const MIDDLE = TOUCH_TARGET / 2;

const disc = (size, fill, rim, rimWidth) =>
  `<circle r="${(size - rimWidth) / 2}" fill="${fill}" stroke="${rim}" stroke-width="${rimWidth}"/>`;
const text = (content, fill, font) =>
  `<text text-anchor="middle" dominant-baseline="central" fill="${fill}" style="font: ${font}">${content}</text>`;
const icon = (name, fill, size) => text(`&#${GLYPHS[name]};`, fill, `${size}px Ionicons`);
const halo = (fill, opacity) => `<circle r="${MIDDLE}" fill="${fill}" opacity="${opacity}"/>`;

function cluster(count) {
  const label = `${count < 1000 ? count : `${count / 1000}k`}${count < 10 ? '' : '+'}`;
  const bubble = disc(clusterSize(count), colors.marker, colors.markerRim, 2);
  return bubble + text(label, colors.onMarker, 'bold 12px sans-serif');
}

function pin({ kind, isLandmark }) {
  const [fill, ink] = isLandmark
    ? [colors.landmarkPin, colors.onLandmarkPin]
    : [colors.pin, colors.onPin];
  const star = `<g transform="translate(12 -12)">${disc(14, ink, ink, 0)}${icon('star', fill, 9)}</g>`;
  return (
    disc(PIN_SIZE, fill, ink, 1.5) + icon(KINDS[kind].icon, ink, 14) + (isLandmark ? star : '')
  );
}

function tick() {
  const { success, card } = lightColors;
  return `<g transform="translate(12 12)">${disc(16, success, success, 0)}${icon('checkmark-sharp', card, 12)}</g>`;
}

const pins = Object.keys(KINDS).flatMap((kind) => [{ kind }, { kind, isLandmark: true }]);
const drawings = [
  ...CLUSTER_IMAGE_COUNTS.map((count) => [clusterImageName(count), cluster(count)]),
  ...pins.map((place) => [pinImageName(place), pin(place)]),
  ['tick', tick()],
  ['chosen', halo(colors.marker, 0.7)],
  ['user', halo(colors.user, 0.18) + disc(18, colors.user, colors.markerRim, 3)],
];

const font = readFileSync(`${ICONS}/Fonts/Ionicons.ttf`, 'base64');
const browser = await chromium.launch({ executablePath: findBrowser() });
rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });

for (const density of DENSITIES) {
  const page = await browser.newPage({ deviceScaleFactor: density });
  const box = `${-MIDDLE} ${-MIDDLE} ${TOUCH_TARGET} ${TOUCH_TARGET}`;
  const svgs = drawings.map(
    ([name, drawing]) =>
      `<svg id="${name}" display="block" width="${TOUCH_TARGET}" viewBox="${box}">${drawing}</svg>`,
  );
  await page.setContent(
    `<style>@font-face { font-family: Ionicons; src: url(data:font/ttf;base64,${font}) }</style>${svgs.join('')}`,
  );
  await page.evaluate(() => document.fonts.load('1px Ionicons'));
  for (const [name] of drawings) {
    const path = `${FOLDER}/${name}${density === 1 ? '' : `@${density}x`}.png`;
    await page.locator(`#${name}`).screenshot({ path, omitBackground: true });
  }
}
await browser.close();

const names = drawings.map(([name]) => name);
writeFileSync(
  `${FOLDER}/index.js`,
  `// Written by scripts/drawMapMarkers.js.
${names.map((name) => `import ${name} from './${name}.png';`).join('\n')}

export const MARKER_IMAGES = {
${names.map((name) => `  ${name},`).join('\n')}
};
`,
);
