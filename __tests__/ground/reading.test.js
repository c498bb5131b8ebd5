import { readdirSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import AdmZip from 'adm-zip';
import { findBasemapFiles } from '../../pipeline/basemap/basemapFiles.js';
import { createCountyReader } from '../../pipeline/basemap/countyCache.js';
import { indexSeeds } from '../../pipeline/basemap/patches.js';
import { readHighways } from '../../pipeline/basemap/readHighways.js';
import { InputError } from '../../pipeline/InputError.js';
import { highway, street, zipShapefile } from './shapefiles.js';
import { makeBasemap } from './support.js';

const HIGHWAYS = 'ne_10m_roads_north_america.zip';
const ROAD = [
  [-97.61, 38.8],
  [-97.59, 38.8],
];
const WHOLE = zipShapefile([highway({}, ROAD)]);
const read = (content) => readHighways(makeBasemap({ [HIGHWAYS]: content }));

function withPart(name, change) {
  const zip = new AdmZip(WHOLE);
  zip.addFile(name, change(zip.readFile(`layer${extname(name)}`)));
  return zip.toBuffer();
}

test('highways are named and ranked, and ferries, closed and foreign roads are left out', async () => {
  const rows = [
    { class: 'Interstate', number: '70', type: 'Freeway' },
    { number: 'BUS81' },
    { class: 'State', number: '10', type: 'Freeway' },
    { class: 'State', number: '4' },
    { class: 'Other', number: null },
    { class: 'Other', type: 'Ferry' },
    { class: 'Closed' },
    { country: 'Canada', state: 'Ontario' },
  ];
  const highways = await read(rows.map((row) => highway(row, ROAD)));
  expect(highways.map(({ road, rank }) => `${road} ${rank}`)).toEqual([
    'I 70 1',
    'US 81 Bus 2',
    'KS 10 2',
    'KS 4 3',
    'null 4',
  ]);
  expect(highways[0]).toMatchObject({ stateCode: 'KS', line: ROAD });
});

test('a folder with no basemap has no highways', async () => {
  expect(await readHighways(join(makeBasemap(), 'basemap'))).toEqual([]);
});

test.each([
  ['cut off', WHOLE.subarray(0, WHOLE.length / 2), 'is damaged'],
  ['with a changed byte', Buffer.from(WHOLE).fill(~WHOLE[60] & 0xff, 60, 61), 'is damaged'],
  ['whose shapes are cut off', withPart('layer.shp', (shp) => shp.subarray(0, 100)), 'is damaged'],
  ['whose table is cut off', withPart('layer.dbf', (dbf) => dbf.subarray(0, -50)), 'is damaged'],
  [
    'with two layers',
    withPart('other.shp', (shp) => shp),
    'is damaged or is not a zipped shapefile (it holds more than one',
  ],
  ['of something else', [street('Iron Ave', ROAD)], 'holds no US highway'],
  ['that is empty', Buffer.alloc(0), 'is damaged'],
  [
    'in another projection',
    zipShapefile([highway({}, ROAD)], 'PROJCS["Web_Mercator",GEOGCS["GCS_WGS_1984"]]'),
    'is in the wrong projection (Web_Mercator)',
  ],
  [
    'in metres that says it is in degrees',
    [
      highway({}, [
        [620_000, 4_300_000],
        [621_000, 4_300_000],
      ]),
    ],
    'has positions that are not longitude and latitude',
  ],
])('a file %s gives one clear error', async (_name, content, message) => {
  const error = await read(content).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(InputError);
  expect(error.message).toContain(`${HIGHWAYS} ${message}`);
});

test('of two editions of a county, the later is read', () => {
  const dir = makeBasemap({ 'tl_2025_20169_roads.zip': '', 'tl_2019_20169_roads.zip': '' });
  expect(findBasemapFiles(dir).counties).toEqual([
    { code: '20169', roads: expect.stringContaining('tl_2025') },
  ]);
});

test('a county is cut again only when its files or its own places change', async () => {
  const cache = join(makeBasemap(), 'basemap');
  const PIN = { lat: 38.8, lon: -97.6 };
  const readWith = (places, name = 'Iron Ave') => {
    const dir = makeBasemap({ 'tl_2025_20169_roads.zip': zips[name] });
    return createCountyReader(indexSeeds(places), cache)(findBasemapFiles(dir).counties[0]);
  };
  const zips = Object.fromEntries(
    ['Iron Ave', 'Ash St'].map((name) => [name, zipShapefile([street(name, ROAD)])]),
  );

  const first = await readWith([PIN]);
  expect(first.wasKept).toBeUndefined();
  expect(await readWith([{ lat: 45, lon: -70 }, PIN])).toMatchObject({ ...first, wasKept: true });
  expect((await readWith([PIN], 'Ash St')).pieces[0].names).toBe('Ash St|');
  // As when a place is withheld after an earlier build.
  expect((await readWith([])).pieces).toEqual([]);

  readdirSync(cache).forEach((name) => writeFileSync(join(cache, name), 'damaged'));
  expect(await readWith([PIN])).toEqual(first);
});
