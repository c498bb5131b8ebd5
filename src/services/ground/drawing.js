import {
  FIRST_STREET_ZOOM,
  HIGHWAY_LAYERS,
  isDrawnAt,
  SHEETS,
  TILE_EXTENT,
  underStreets,
} from '../../domain/ground/sheets.js';
import {
  boxOfSteps,
  movePath,
  pathsSql,
  pathToSteps,
  pointsOfLine,
} from '../../domain/ground/tilePaths.js';
import { boxInView, fitBox } from '../../domain/map/camera.js';
import { boxOfPoints, scaleAt } from '../../domain/map/mercator.js';
import { clipLines, encodePath, rescaleLines } from '../../domain/map/paths.js';
import { linesNear } from './tiles.js';

// A drawing is `{ path, scale }`: an SVG path from the corner of the view's box, and the number of
// points in each of its units.

// A phone's SVG renderer chokes on huge coordinates, so a tile wider than this is cut to the box.
const WIDEST_TILE = 4096;
const CUT_SCALE = 0.25;

// An inset is framed on the islands that are at least this share as long as its largest.
const LEAST_ISLAND = 0.025;
const INSET_PADDING = 6;

const STATE = `
  SELECT minX, minY, unit, rtrim(${pathsSql('outline')}, 'E') AS path
  FROM GroundState WHERE stateCode = ?`;

function fromCorner(path, corner, unit, box) {
  const offset = (axis) => Math.round((10 * (corner[axis] - box[axis])) / unit) / 10;
  return movePath(path, offset(0), offset(1));
}

/** The drawing of some lines of the world, cut to the view's box. */
export function drawLines(lines, { box, zoom }, isFilled) {
  const inView = rescaleLines(clipLines(lines, box, isFilled), box, scaleAt(zoom) / CUT_SCALE);
  return { path: encodePath(inView), scale: CUT_SCALE };
}

function drawLayer(tiles, { name, isFilled }, view) {
  const scale = tiles[0].unit * scaleAt(view.zoom);
  if (scale * TILE_EXTENT > WIDEST_TILE) {
    return drawLines(linesNear(tiles, name, view.box).map(pointsOfLine), view, isFilled);
  }

  let path = '';
  for (const { box: corner, unit, layers } of tiles) {
    if (layers[name]) path += fromCorner(layers[name].path, corner, unit, view.box);
  }
  return { path, scale };
}

/** One drawing for each layer that has anything in the view, by the layer's name. */
export function drawLayers(tilesBySheet, view) {
  const drawings = {};
  for (const [sheet, tiles] of Object.entries(tilesBySheet)) {
    for (const layer of SHEETS[sheet].layers) {
      const drawing =
        tiles.length > 0 && isDrawnAt(layer, view.zoom) && drawLayer(tiles, layer, view);
      if (drawing?.path) drawings[layer.name] = drawing;
    }
  }
  for (const layer of HIGHWAY_LAYERS) {
    const { [layer]: open, [underStreets(layer)]: covered } = drawings;
    if (covered) drawings[layer] = { ...covered, path: covered.path + (open?.path ?? '') };
    delete drawings[underStreets(layer)];
  }
  return drawings;
}

/** The drawing of a state's outline, or null once the view is too close for it to be true. */
export function drawState(ground, stateCode, { box, zoom }) {
  const state = ground.get(STATE, [stateCode]);
  const scale = state && state.unit * scaleAt(zoom);
  if (!state || scale * TILE_EXTENT > WIDEST_TILE || zoom >= FIRST_STREET_ZOOM) return null;
  const path = fromCorner(state.path, [state.minX, state.minY], state.unit, box);
  return { path, scale };
}

/** The drawing of a state's outline that fills a small picture, or null. */
export function drawInset(ground, stateCode, size) {
  const state = ground.get(STATE, [stateCode]);
  if (!state?.path) return null;
  const origin = { box: [state.minX, state.minY], unit: state.unit };
  const islands = pathToSteps(state.path).map((steps) => boxOfSteps(steps, origin));
  const lengthOf = ([left, top, right, bottom]) => Math.hypot(right - left, bottom - top);
  const least = LEAST_ISLAND * Math.max(...islands.map(lengthOf));
  const corners = islands
    .filter((box) => lengthOf(box) >= least)
    .flatMap((box) => [box.slice(0, 2), box.slice(2)]);
  const camera = fitBox(boxOfPoints(corners), size, { padding: INSET_PADDING, minZoom: -Infinity });
  return drawState(ground, stateCode, { box: boxInView(camera, size), zoom: camera.zoom });
}
