import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { boxInView } from '../../src/domain/map/camera.js';
import { project } from '../../src/domain/map/mercator.js';
import { groundInView } from '../../src/services/ground/groundInView.js';
import { placesInView } from '../../src/services/register/map/placesInView.js';
import { zipShapefile } from './shapefiles.js';

const PHONE = { width: 390, height: 700 };

const folders = [];
afterAll(() => folders.forEach((dir) => rmSync(dir, { recursive: true })));

/** A folder whose basemap has these files, each given as its features or its bytes. */
export function makeBasemap(files = {}) {
  const dir = mkdtempSync(join(tmpdir(), 'ground-'));
  folders.push(dir);
  mkdirSync(join(dir, 'basemap'));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(
      join(dir, 'basemap', name),
      Array.isArray(content) ? zipShapefile(content) : content,
    );
  }
  return dir;
}

export const at = (lat, lon) => project({ lat, lon });

/** A phone's screen of the map: its markers, and the ground under them. */
export function look(register, spot, zoom, marks) {
  const view = { box: boxInView({ ...spot, zoom }, PHONE), zoom, ...marks };
  const markers = placesInView(register, view);
  return { ...view, ...markers, ...groundInView(register.ground, view, markers) };
}

export const textsOf = ({ labels }, ...kinds) =>
  labels.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => text);
