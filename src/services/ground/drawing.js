import { toRoadTag } from '../../domain/ground/routes.js';
import {
  FIRST_STREET_ZOOM,
  HIGHWAY_LAYERS,
  isDrawnAt,
  SHEETS,
  TILE_EXTENT,
  underStreets,
} from '../../domain/ground/sheets.js';
import { movePath, pathsSql, pointsOfLine, splitNames } from '../../domain/ground/tilePaths.js';
import { scaleAt } from '../../domain/map/mercator.js';
import { clipLines, encodePath, rescaleLines } from '../../domain/map/paths.js';
import { linesNear } from './tiles.js';

// A drawing is `{ path, scale }`: an SVG path from the corner of the view's box, and the number of
// points in each of its units.

// A phone's SVG renderer chokes on huge coordinates, so a tile wider than this is cut to the box.
const WIDEST_TILE = 4096;
const CUT_SCALE = 0.25;

const STATE = `
  SELECT minX, minY, unit, ${pathsSql('outline')} AS path FROM GroundState WHERE stateCode = ?`;

function fromCorner(path, corner, unit, box) {
  const offset = (axis) => Math.round((10 * (corner[axis] - box[axis])) / unit) / 10;
  return movePath(path, offset(0), offset(1));
}

function drawLayer(tiles, { name, isFilled }, { box, zoom }, onlyNamed) {
  const scale = tiles[0].unit * scaleAt(zoom);
  if (scale * TILE_EXTENT > WIDEST_TILE) {
    const near = linesNear(tiles, name, box).filter((line) => !onlyNamed || onlyNamed(line.name));
    const lines = clipLines(near.map(pointsOfLine), box, isFilled);
    const path = encodePath(rescaleLines(lines, box, scaleAt(zoom) / CUT_SCALE));
    return { path, scale: CUT_SCALE };
  }

  let path = '';
  for (const { box: corner, unit, layers } of tiles) {
    const layer = layers[name];
    if (layer)
      path += fromCorner(onlyNamed ? pick(layer, onlyNamed) : layer.path, corner, unit, box);
  }
  return { path, scale };
}

function pick({ path, names }, isWanted) {
  const lineNames = splitNames(names);
  return (path.match(/m[^m]*/g) ?? []).filter((_, index) => isWanted(lineNames[index])).join('');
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

/** The drawing of one `{ road, stateCode }`, or null. */
export function drawRoad(tiles, road, view) {
  if (tiles.length === 0) return null;
  const isThisRoad = (tag) => tag === toRoadTag(road);
  const drawings = HIGHWAY_LAYERS.flatMap((name) => [name, underStreets(name)]).map((name) =>
    drawLayer(tiles, { name }, view, isThisRoad),
  );
  const path = drawings.map((drawing) => drawing.path).join('');
  return path ? { ...drawings[0], path } : null;
}

/** The drawing of a state's outline, or null once the view is too close for it to be true. */
export function drawState(ground, stateCode, { box, zoom }) {
  const state = ground.get(STATE, [stateCode]);
  const scale = state && state.unit * scaleAt(zoom);
  if (!state || scale * TILE_EXTENT > WIDEST_TILE || zoom >= FIRST_STREET_ZOOM) return null;
  const path = fromCorner(state.path.replace(/E$/, ''), [state.minX, state.minY], state.unit, box);
  return { path, scale };
}
