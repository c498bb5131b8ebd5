import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chunk } from 'es-toolkit';
import { unitsPerMeter } from '../../pipeline/basemap/projection.js';
import { distanceToLine } from '../../src/domain/ground/plane.js';
import { boxInView } from '../../src/domain/map/camera.js';
import { project, scaleAt } from '../../src/domain/map/mercator.js';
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

/** The lines of the world that one of a view's drawings shows. */
export function linesOf(drawing, { box, zoom }) {
  return (drawing?.path.match(/M[^M]+/g) ?? []).map((path) => {
    const numbers = path.match(/-?[\d.]+/g).map((each) => (each * drawing.scale) / scaleAt(zoom));
    let [x, y] = box;
    const points = chunk(numbers, 2).map(([right, down]) => [(x += right), (y += down)]);
    return path.includes('m') ? points.slice(1) : points;
  });
}

export const metersFrom = (lines, { x, y }) =>
  Math.min(...lines.map((line) => distanceToLine(line, [x, y]))) / unitsPerMeter(y);

/** The lines that can be reached from the `first` ones, over no gap wider than some metres. */
export function joinedTo(first, lines, meters) {
  const endsOn = (line, other) =>
    [line[0], line.at(-1)].some(([x, y]) => metersFrom([other], { x, y }) < meters);
  const reached = new Set(first);
  for (const line of reached) {
    lines.filter((other) => endsOn(line, other)).forEach((other) => reached.add(other));
  }
  return [...reached];
}

export const textsOf = ({ labels }, ...kinds) =>
  labels.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => text);
