import QuickLRU from 'quick-lru';
import { boxesTouch } from '../../domain/ground/plane.js';
import { SHEETS, TILE_EXTENT, tileId, tileOfId, tileSide } from '../../domain/ground/sheets.js';
import {
  BETWEEN_LAYERS,
  pathsSql,
  pathToSteps,
  boxOfSteps,
  splitNames,
} from '../../domain/ground/tilePaths.js';
import { clamp } from '../../utils/clamp.js';

const TILES = `
  SELECT Wanted.key AS position, ${pathsSql('paths')} AS paths, names
  FROM json_each(?) AS Wanted CROSS JOIN GroundTile ON GroundTile.id = Wanted.value`;

const NAMING = 'SELECT id FROM GroundTile WHERE id BETWEEN ? AND ? AND names GLOB ?';

// A drag shows the same tiles again and again, and this is a few screens of them.
const KEPT_TILES = 120;
const keptTiles = new WeakMap();

function placeOfTile(sheet, tileZoom, tileX, tileY) {
  const side = tileSide(tileZoom);
  const box = [tileX * side, tileY * side, (tileX + 1) * side, (tileY + 1) * side];
  return { id: tileId(sheet, tileZoom, tileX, tileY), box, unit: side / TILE_EXTENT };
}

function placesOfTiles(sheet, tileZoom, within) {
  const side = tileSide(tileZoom);
  const [west, north, east, south] = within.map((edge) =>
    clamp(Math.floor(edge / side), 0, 2 ** tileZoom - 1),
  );
  const places = [];
  for (let tileX = west; tileX <= east; tileX += 1) {
    for (let tileY = north; tileY <= south; tileY += 1) {
      places.push(placeOfTile(sheet, tileZoom, tileX, tileY));
    }
  }
  return places;
}

function toTile(sheet, place, row) {
  const [paths, names] = [row.paths.split(BETWEEN_LAYERS), row.names?.split('\n') ?? []];
  const layers = {};
  SHEETS[sheet].layers.forEach(({ name }, index) => {
    if (paths[index]) layers[name] = { path: paths[index], names: names[index] ?? '' };
  });
  return { ...place, layers };
}

function tilesAt(ground, sheet, places) {
  if (!keptTiles.has(ground)) keptTiles.set(ground, new QuickLRU({ maxSize: KEPT_TILES }));
  const kept = keptTiles.get(ground);

  const tiles = new Map(places.map(({ id }) => [id, kept.get(id)]));
  const missing = places.filter(({ id }) => !tiles.get(id));
  if (missing.length > 0) {
    for (const row of ground.all(TILES, [JSON.stringify(missing.map(({ id }) => id))])) {
      const tile = toTile(sheet, missing[row.position], row);
      tiles.set(tile.id, tile);
      kept.set(tile.id, tile);
    }
  }
  return [...tiles.values()].filter(Boolean);
}

/**
 * A sheet's tiles for a box at a zoom, each `{ box, unit, layers }`, where a layer that has
 * anything in it is `{ path, names }`. The open sea has no tiles.
 */
export function readTiles(ground, sheet, { box, zoom }) {
  const level = SHEETS[sheet].levels.findLast(({ fromZoom }) => fromZoom <= Math.max(0, zoom));
  return level ? tilesAt(ground, sheet, placesOfTiles(sheet, level.tileZoom, box)) : [];
}

/** The country's finest tiles in which a highway has one road's tag. */
export function readTilesNaming(ground, tag) {
  const { tileZoom } = SHEETS.country.levels.at(-1);
  const range = [0, 2 ** tileZoom].map((tileX) => tileId('country', tileZoom, tileX, 0));
  const places = ground
    .all(NAMING, [...range, `*${tag}[,?|]*`])
    .map(({ id }) => placeOfTile('country', tileZoom, ...tileOfId(id)));
  return tilesAt(ground, 'country', places);
}

/** The `{ name, box, steps, tile }` of each line of a layer that may reach into a box. */
export function linesNear(tiles, layerName, box) {
  const near = [];
  for (const tile of tiles) {
    const layer = tile.layers[layerName];
    if (!layer || !boxesTouch(tile.box, box)) continue;
    if (!layer.lines) {
      const names = splitNames(layer.names);
      layer.lines = pathToSteps(layer.path).map((steps, index) => ({
        name: names[index],
        box: boxOfSteps(steps, tile),
        steps,
        tile,
      }));
    }
    near.push(...layer.lines.filter((line) => boxesTouch(line.box, box)));
  }
  return near;
}
