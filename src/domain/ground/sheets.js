import { WORLD } from '../map/mercator.js';

// The ground is three sheets of tiles. A sheet has levels of detail, coarsest first: tiles of
// `tileZoom` are drawn from `fromZoom` on. Each of its layers is drawn between two zooms.

/** Streets are drawn from here on, and take the place of the highways that they cover. */
export const FIRST_STREET_ZOOM = 13.5;
export const WALKING_ZOOM = 16;

const area = (name) => ({ name, isFilled: true, from: 0, to: Infinity });
const line = (name, from, to = Infinity) => ({ name, isFilled: false, from, to });

/** By a highway's rank, from 1. */
export const HIGHWAY_LAYERS = ['interstate', 'national', 'state', 'local'];
const HIGHWAY_ZOOMS = [3.6, 5, 8.5, 10.5];
export const underStreets = (layer) => `${layer}UnderStreets`;

/** The most important first. */
export const STREET_LAYERS = ['freeway', 'main', 'street', 'lane', 'path'];
const STREET_ZOOMS = [0, 0, 0, 14.5, 14.5];

/** In points. The coarsest tiles outline tidal rivers, which would be too thin to see. */
export const TIDAL_RIVER_WIDTH = 1;

export const SHEETS = {
  world: {
    levels: [
      { tileZoom: 2, fromZoom: 0 },
      { tileZoom: 4, fromZoom: 4.5 },
      { tileZoom: 6, fromZoom: 7.5 },
    ],
    layers: [
      area('abroad'),
      area('lakesAbroad'),
      line('rivers', 4.5, 10),
      line('counties', 7.5, 12),
    ],
  },
  country: {
    levels: [
      { tileZoom: 2, fromZoom: 0 },
      { tileZoom: 4, fromZoom: 4.5 },
      { tileZoom: 6, fromZoom: 6.5 },
      { tileZoom: 8, fromZoom: 8.5 },
      { tileZoom: 10, fromZoom: 10.5 },
    ],
    layers: [
      area('land'),
      area('roughWater'),
      area('broadWater'),
      line('borders', 0),
      line('tidalRivers', 0),
      ...HIGHWAY_LAYERS.flatMap((name, index) => [
        line(name, HIGHWAY_ZOOMS[index]),
        line(underStreets(name), HIGHWAY_ZOOMS[index], FIRST_STREET_ZOOM),
      ]),
    ],
  },
  streets: {
    levels: [{ tileZoom: 14, fromZoom: FIRST_STREET_ZOOM }],
    layers: [
      area('bank'),
      area('water'),
      ...STREET_LAYERS.map((name, index) => line(name, STREET_ZOOMS[index])),
    ],
  },
};

/**
 * The filled layers from the bottom up, over a sea that needs no layer. `bank` is the land again:
 * it hides `broadWater` wherever a street tile has the exact water to put in its place.
 */
export const FILLS = [
  { name: 'abroad', isWater: false },
  { name: 'lakesAbroad', isWater: true },
  { name: 'land', isWater: false },
  { name: 'broadWater', isWater: true },
  { name: 'bank', isWater: false },
  { name: 'roughWater', isWater: true },
  { name: 'water', isWater: true },
];

/** A tile's paths run from 0 to this. */
export const TILE_EXTENT = 4096;
export const tileSide = (tileZoom) => WORLD / 2 ** tileZoom;

const SHEET_NAMES = Object.keys(SHEETS);

export const sheetOfLayer = (layer) =>
  SHEET_NAMES.find((sheet) => SHEETS[sheet].layers.some(({ name }) => name === layer));

export const tileId = (sheet, tileZoom, tileX, tileY) =>
  ((SHEET_NAMES.indexOf(sheet) * 16 + tileZoom) * 2 ** 14 + tileX) * 2 ** 14 + tileY;

/** The `[tileX, tileY]` that an id was made from. */
export const tileOfId = (id) => [Math.floor(id / 2 ** 14) % 2 ** 14, id % 2 ** 14];

export const isDrawnAt = ({ from, to }, zoom) => zoom >= from && zoom < to;
