import { sumBy } from 'es-toolkit';
import polylabel from 'polylabel';
import { lengthOf, signedArea, simplifyLine } from '../../src/domain/ground/plane.js';
import { SHEETS } from '../../src/domain/ground/sheets.js';
import { gridOf } from './cells.js';
import { ringsByCell } from './cutTiles.js';
import { PATCH_GRID } from './patches.js';
import { ringsOf, unitsPerMeter, wound } from './projection.js';

export const STREET_TILES = gridOf(SHEETS.streets.levels[0].tileZoom);

const RIVER = 'H3010';
// Swamps and glaciers are in the same files.
const NOT_OPEN_WATER = ['H2025', 'H2081'];
// Water of this many square metres is drawn at every zoom, unless it is on average too narrow to
// see from afar. A river comes in pieces, so less of one will do.
const BROAD = { river: 200_000, other: 2_000_000, metersAcross: 70 };
const FULL_WORDS = {
  Chnnl: 'Channel',
  Cnl: 'Canal',
  Crk: 'Creek',
  Frk: 'Fork',
  Hbr: 'Harbor',
  Lk: 'Lake',
  Resv: 'Reservoir',
  Riv: 'River',
};

/** Each body of water as `{ name, rings, isBroad }`. */
export const readWaters = (features) =>
  features.flatMap(({ properties: { FULLNAME, MTFCC }, geometry }) => {
    const rings = ringsOf(geometry);
    if (rings.length === 0 || NOT_OPEN_WATER.includes(MTFCC)) return [];
    const area = sumBy(rings, signedArea);
    const meter = unitsPerMeter(rings[0][0][1]);
    const across = (2 * area) / sumBy(rings, lengthOf);
    return {
      name: FULLNAME?.replace(/\w+/g, (word) =>
        Object.hasOwn(FULL_WORDS, word) ? FULL_WORDS[word] : word,
      ),
      rings,
      isBroad:
        area >= BROAD[MTFCC === RIVER ? 'river' : 'other'] * meter ** 2 &&
        across >= BROAD.metersAcross * meter,
    };
  });

// About 8 m, in the map's units.
const ISLAND_TOLERANCE = 250;

/** The holes in broad water, as outer rings. */
export const islandsIn = (waters) =>
  waters
    .flatMap(({ isBroad, rings }) => (isBroad ? rings.filter((ring) => signedArea(ring) < 0) : []))
    .map((hole) => wound(simplifyLine(hole, ISLAND_TOLERANCE)));

export const tilesOfCells = (cells) =>
  new Set([...cells].map((cell) => STREET_TILES.cellAt(PATCH_GRID.boxOf(cell))));

/** Broad water, and whatever else touches a patch. */
export const watersNear = (waters, cells) =>
  waters.filter(
    ({ isBroad, rings }) =>
      isBroad || [...PATCH_GRID.crossedBy(rings)].some((cell) => cells.has(cell)),
  );

/** `{ name, x, y, room }`: the middle of each named water in each of these street tiles. */
export const waterNames = (waters, tiles) =>
  waters
    .filter(({ name }) => name)
    .flatMap(({ name, rings }) =>
      [...ringsByCell(rings, STREET_TILES)]
        .filter(([tile]) => tiles.has(tile))
        .map(([, pieces]) => polylabel(pieces, STREET_TILES.side / 256))
        .map((spot) => ({ name, x: spot[0], y: spot[1], room: spot.distance })),
    );
