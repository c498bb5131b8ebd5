import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { PassThrough } from 'node:stream';
import writeWorkbook from 'write-excel-file/node';
import { downloadRegister } from '../../pipeline/download/downloadRegister.js';
import { COUNTIES, startMapPublishers } from '../standIns/mapPublishers.js';
import { startParkService } from '../standIns/parkService.js';
import { connect, fetchFromStandIns } from '../support/network.js';
import { buildFolder, feature, makeFolder, toGrid } from './sources.js';

const IDS = ['70000001', '70000002', '70000003', '70000004', '70000005'];
const POINTS = IDS.map((id) => feature(id, 'Point', [-97.6, 38.8]));
const offsetOf = (url) => url.searchParams.get('resultOffset');
const failLastPage = (url, response) => offsetOf(url) === '4' && response.writeHead(503).end();

async function download(dir, { streets, ...options } = {}) {
  const workbook = await writeWorkbook(toGrid(IDS.map((id) => ({ 'Ref#': id })))).toBuffer();
  const layers = [POINTS, [feature(IDS[0], 'Polygon', [])]];
  const service = await connect(
    startParkService({ workbook, layers, maxRecordCount: 2, ...options }),
  );
  const publishers = await connect(startMapPublishers(options));
  const progressStream = new PassThrough();
  await downloadRegister(dir, {
    streets,
    transport: fetchFromStandIns,
    firstWaitMs: 0,
    progressStream,
  });
  return {
    urls: service.requests.map(({ url }) => url),
    mapFiles: publishers.requests.map(({ url }) => basename(url.pathname)),
    progress: String(progressStream.read()),
  };
}

test('pages through both layers into an official register, keeping details.csv', async () => {
  const details = 'Ref#,Architect,Style,Year Built\n70000001,,,1890\n';
  const dir = makeFolder({ 'details.csv': details });
  const { progress } = await download(dir);
  const { places, about } = await buildFolder(dir);
  expect(places.map(({ lat }) => lat)).toEqual(IDS.map(() => 38.8));
  expect(places[0].yearBuilt).toBe(1890);
  expect(about).toMatchObject({ official: true, asOf: 'May 22, 2026' });
  expect(progress).toContain('5 of 5 features');
  expect(readdirSync(dir)).not.toContain('.download');
});

test('is no longer official once a file is changed', async () => {
  const dir = makeFolder();
  await download(dir);
  writeFileSync(join(dir, 'points.geojson'), '{"features":[]}');
  expect((await buildFolder(dir)).about.official).toBe(false);
});

test.each([
  ['an error with status 200', (response) => response.end('{"error":{"code":500}}')],
  ['a page of HTML', (response) => response.end('<html>Down for maintenance')],
  ['a dropped connection', (response) => response.destroy()],
])('asks again after %s', async (name, fail) => {
  const seen = new Set();
  const dir = makeFolder();
  await download(dir, {
    interfere: ({ href }, response) => !seen.has(href) && seen.add(href) && fail(response),
  });
  expect((await buildFolder(dir)).about.counts.mapped).toBe(5);
});

test('an interrupted download cannot be built, and resumes where it stopped', async () => {
  const dir = makeFolder();
  await expect(download(dir, { interfere: failLastPage })).rejects.toThrow('status 503');
  await expect(buildFolder(dir)).rejects.toThrow('was interrupted');
  const { urls } = await download(dir);
  expect(urls.filter((url) => url.pathname.includes('/0/')).map(offsetOf)).toEqual([null, '4']);
  expect((await buildFolder(dir)).about.counts.mapped).toBe(5);
});

test('an interrupted download leaves an earlier one whole', async () => {
  const dir = makeFolder();
  await download(dir);
  const before = readFileSync(join(dir, 'points.geojson'));
  await expect(download(dir, { interfere: failLastPage })).rejects.toThrow('Could not download');
  expect(readFileSync(join(dir, 'points.geojson'))).toEqual(before);
  expect((await buildFolder(dir)).about.official).toBe(true);
});

test('refuses a layer that sends fewer features than it counts', async () => {
  const interfere = (url, response) => offsetOf(url) === '4' && response.end('{"features":[]}');
  await expect(download(makeFolder(), { interfere })).rejects.toThrow('5 features but sent 4');
});

describe('the basemap', () => {
  const COUNTRY = ['cb_2024_us_state_500k.zip', 'ne_10m_roads_north_america.zip'];
  const STREETS = ['roads', 'areawater'].flatMap((kind) =>
    COUNTIES.map((code) => `tl_2025_${code}_${kind}.zip`),
  );
  const filesOf = (dir) => readdirSync(join(dir, 'basemap')).sort();
  const failWater = (url, response) =>
    url.pathname.endsWith('areawater.zip') && response.writeHead(503).end();

  test("is the shores and highways, and the maintainer's own files stay", async () => {
    const own = { 'details.csv': 'mine', 'summaries.csv': 'gathered' };
    const dir = makeFolder(own);
    mkdirSync(join(dir, 'basemap'));
    writeFileSync(join(dir, 'basemap/tl_2018_11001_roads.zip'), 'mine');
    const { progress } = await download(dir);
    expect(filesOf(dir)).toEqual([...COUNTRY, 'tl_2018_11001_roads.zip']);
    expect(progress).toContain('2 of 2 files');
    for (const [name, text] of Object.entries(own)) {
      expect(readFileSync(join(dir, name), 'utf8')).toBe(text);
    }
  });

  test("with streets, is every county's files too, and resumes where it stopped", async () => {
    const dir = makeFolder();
    await expect(download(dir, { streets: true, interfere: failWater })).rejects.toThrow('503');
    expect(filesOf(dir)).toEqual(['.download']);
    await download(dir);

    const { mapFiles } = await download(dir, { streets: true });
    expect(mapFiles).toEqual(['ROADS', 'AREAWATER', ...STREETS.slice(2)]);
    expect(filesOf(dir)).toEqual([...COUNTRY, ...STREETS].sort());
  });

  test('a damaged file is fetched again, and a whole one is not', async () => {
    const dir = makeFolder();
    await download(dir);
    writeFileSync(join(dir, 'basemap', COUNTRY[1]), 'PK');
    expect((await download(dir)).mapFiles).toEqual([COUNTRY[1]]);
  });

  test.each([
    ['.zip', 'is damaged or is not a zipped shapefile'],
    ['/ROADS/', "lists no county's file"],
  ])('a page of HTML in place of %s is refused', async (ending, message) => {
    const interfere = (url, response) => url.pathname.endsWith(ending) && response.end('<html>');
    await expect(download(makeFolder(), { streets: true, interfere })).rejects.toThrow(message);
  });
});
