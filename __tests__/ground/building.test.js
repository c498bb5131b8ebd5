import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { groundFileOf } from '../../pipeline/basemap/groundFile.js';
import { startGround } from '../../pipeline/basemap/startGround.js';
import { buildRegister } from '../../pipeline/buildRegister.js';
import { openRegisterFile } from '../../pipeline/openRegisterFile.js';
import { SAMPLE_SOURCE } from '../../scripts/lib/paths.js';
import { hasStreetsAt, highwayAt, isWaterAt } from '../../src/services/ground/groundAt.js';
import { highway, KANSAS, street, water } from './shapefiles.js';
import { at, linesOf, look, makeBasemap, metersFrom, textsOf } from './support.js';

// The rest of the world is the same for every source, and cutting it would take most of each build.
jest.mock('../../pipeline/basemap/readAtlases.js', () => ({
  ...jest.requireActual('../../pipeline/basemap/readAtlases.js'),
  readAtlases: () => new Proxy({}, { get: () => [] }),
}));

// One county of streets 220 m apart, with everything on the parallel of 38.8.
const LAT = 38.8;
const [HALL, CHURCH, DISTRICT, SECRET, FARMLAND] = [-97.6, -97.579, -97.5, -97.7, -97.65];
const across = (lat) => [
  [-97.8, lat],
  [-97.4, lat],
];
const upwards = (lon) => [
  [lon, 38.7],
  [lon, 38.9],
];
// It lies south of the state's outline, and has an island that the outline leaves out.
const BAY = water('Big Bay', [-97.8, 36.8, -97.4, 36.99]);
const [ISLAND] = water(null, [-97.61, 36.9, -97.6, 36.91]).geometry.coordinates;
BAY.geometry.coordinates.push(ISLAND.reverse());
const BASEMAP = {
  'cb_2024_us_state_500k.zip': [KANSAS],
  'ne_10m_roads_north_america.zip': [highway({}, across(LAT + 0.0012))],
  'tl_2025_20169_roads.zip': [
    street('Iron Ave', across(LAT - 0.001)),
    street('County Rd 4', across(LAT - 0.001).reverse()),
    street('US Hwy 81', across(LAT + 0.001), 'S1200'),
    ...Array.from({ length: 160 }, (_, index) =>
      street(`${index}th St`, upwards(-97.8 + index / 400)),
    ),
  ],
  'tl_2025_20169_areawater.zip': [
    water('Smoky Riv', [-97.8, 38.79, -97.4, 38.797], 'H3010'),
    BAY,
    ...[HALL, SECRET].map((lon) => water(null, [lon + 0.001, 38.802, lon + 0.002, 38.803])),
  ],
};

const point = (id, lon) => ({ id, type: 'Point', coordinates: [lon, LAT] });
const square = (id, lon) => {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return {
    id,
    type: 'Polygon',
    coordinates: [corners.map(([x, y]) => [lon + x / 40, LAT + y / 40])],
  };
};
const PUBLIC = {
  rows: [
    '70000001,Town Hall,FALSE,BUILDING',
    '70000002,Church,FALSE,BUILDING',
    '70000003,Old Town,FALSE,DISTRICT',
  ],
  shapes: [point('70000001', HALL), point('70000002', CHURCH), square('70000003', DISTRICT)],
};
const WITHHELD = {
  rows: [
    '70000004,Quivira Mounds,TRUE,DISTRICT',
    '70000005,Quivira Mounds (Boundary Increase),FALSE,DISTRICT',
  ],
  shapes: ['70000004', '70000005'].flatMap((id) => [point(id, SECRET), square(id, SECRET)]),
};

async function build(...listings) {
  const dir = makeBasemap();
  cpSync(basemapDir, dir, { recursive: true });
  const rows = listings.flatMap(({ rows: own }) =>
    own.map((row) => `${row},Listed,KANSAS,Salina,,1970-03-04,`),
  );
  const header =
    'Ref#,Property Name,Restricted Address,Category of Property,Status,State,City,Street & Number,Listed Date,NHL Designated Date';
  writeFileSync(join(dir, 'listed.csv'), [header, ...rows].join('\n'));
  for (const [name, wanted] of Object.entries({ points: 'Point', polygons: 'Polygon' })) {
    const features = listings
      .flatMap(({ shapes }) => shapes.filter(({ type }) => type === wanted))
      .map(({ id, ...geometry }) => ({ properties: { NRIS_Refnum: id }, geometry }));
    writeFileSync(join(dir, `${name}.geojson`), JSON.stringify({ features }));
  }
  const file = join(dir, 'register.db');
  await buildRegister(dir, file, {
    makeGround: (source) => startGround(source, join(dir, 'cache')),
  });
  return file;
}

let basemapDir, file, register;
beforeAll(async () => {
  basemapDir = makeBasemap(BASEMAP);
  file = await build(PUBLIC, WITHHELD);
  register = openRegisterFile(file);
});

const CLOSE = 19;
const hasStreets = (lon, lat = LAT) =>
  Boolean(look(register, at(lat, lon), CLOSE - 2).layers.street);

test('the highway is hidden only where a street is drawn in its place', () => {
  for (let lon = HALL - 0.012; lon < HALL; lon += 0.0002) {
    const { layers } = look(register, at(LAT + 0.0011, lon), CLOSE);
    expect(layers.national ?? layers.main).toBeDefined();
  }
});

test('the highway meets the street that takes its place, though their files disagree', () => {
  const view = look(register, at(LAT, HALL - 0.006), 16);
  const [highwayLines, streetLines] = ['national', 'main'].map((layer) =>
    linesOf(view.layers[layer], view),
  );
  const [x, y] = highwayLines.at(-1).at(-1);
  expect(metersFrom(streetLines, { x, y })).toBeLessThan(8);
});

test('the ground is byte for byte the same with a withheld site as without it', async () => {
  const without = readFileSync(groundFileOf(await build(PUBLIC)));
  expect(readFileSync(groundFileOf(file)).equals(without)).toBe(true);
  expect(hasStreetsAt(register.ground, at(LAT, SECRET))).toBe(false);
  expect(isWaterAt(register.ground, at(38.8025, SECRET + 0.0015))).toBe(false);
});

test('streets reach about 500 m from a pin and no farther', () => {
  expect(hasStreetsAt(register.ground, at(LAT + 0.0045, HALL))).toBe(true);
  expect(hasStreetsAt(register.ground, at(LAT + 0.011, HALL))).toBe(false);
  expect(hasStreetsAt(register.ground, at(LAT, FARMLAND))).toBe(false);
});

test('a district has streets throughout, and a small gap between two patches is filled', () => {
  expect(hasStreets(DISTRICT + 0.015, LAT + 0.015)).toBe(true);
  const between = look(register, at(LAT - 0.001, (HALL + CHURCH) / 2), CLOSE);
  expect(textsOf(between, 'street')).toContain('Iron Ave');
});

test('a street with two names is drawn and named once, and a route has a shield', () => {
  const view = look(register, at(LAT, HALL), 16);
  const names = textsOf(view, 'street');
  expect(names).toContain('Iron Ave');
  expect(names).not.toContain('County Rd 4');
  expect(textsOf(view, 'route')).toContain('US 81');
  const angleOf = (pattern) => view.labels.find(({ text }) => pattern.test(text)).angle;
  expect([angleOf(/Iron/), angleOf(/th St/)]).toEqual([0, -90]);
});

test('streets take the place of the rougher highway, which goes on beyond them', () => {
  expect(look(register, at(LAT, HALL), 16.5).layers.national).toBeUndefined();
  expect(look(register, at(LAT, HALL), 13).layers.national).toBeDefined();
  expect(look(register, at(LAT, FARMLAND), 16.5).layers.national).toBeDefined();
});

test('a wide river is water at every zoom, near a pin or not, and a pond is near one', () => {
  for (const lon of [HALL, FARMLAND]) {
    for (const zoom of [7, 9, 11, 14, 19]) {
      expect(isWaterAt(register.ground, at(38.7935, lon), zoom)).toBe(true);
      expect(isWaterAt(register.ground, at(38.81, lon), zoom)).toBe(false);
    }
  }
  expect(isWaterAt(register.ground, at(38.8025, HALL + 0.0015))).toBe(true);
  expect(textsOf(look(register, at(38.7935, HALL), 14), 'water')).toContain('Smoky River');
});

test("an island that only a county's water knows of is land", () => {
  expect(isWaterAt(register.ground, at(36.905, -97.605))).toBe(false);
  expect(isWaterAt(register.ground, at(36.905, -97.62))).toBe(true);
});

test.each([6, 10, 16])('a tap at zoom %i finds the highway under it, and no other', (zoom) => {
  const found = highwayAt(register.ground, at(LAT + 0.001, HALL), zoom);
  expect(found).toEqual([{ road: 'US 81', stateCode: 'KS' }]);
  expect(highwayAt(register.ground, at(LAT + 0.5, HALL), zoom)).toEqual([]);
});

test("a county's damaged file stops the command with one line, and writes nothing", () => {
  const dir = makeBasemap({ 'tl_2025_20169_roads.zip': 'PK' });
  cpSync(SAMPLE_SOURCE, dir, { recursive: true });
  const out = join(dir, 'register.db');
  const command = ['pipeline/cli.js', 'build', '--from', dir, '--out', out];
  const { status, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Error: .*tl_2025_20169_roads\.zip is damaged.*\n$/);
  expect([out, groundFileOf(out)].filter(existsSync)).toEqual([]);
});
