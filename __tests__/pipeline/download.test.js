import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import writeWorkbook from 'write-excel-file/node';
import { downloadRegister } from '../../pipeline/download/downloadRegister.js';
import { startParkService } from '../standIns/parkService.js';
import { connect, fetchFromStandIns } from '../support/network.js';
import { buildFolder, feature, makeFolder, toGrid } from './sources.js';

const IDS = ['70000001', '70000002', '70000003', '70000004', '70000005'];
const POINTS = IDS.map((id) => feature(id, 'Point', [-97.6, 38.8]));
const offsetOf = (url) => url.searchParams.get('resultOffset');
const failLastPage = (url, response) => offsetOf(url) === '4' && response.writeHead(503).end();

async function download(dir, options) {
  const workbook = await writeWorkbook(toGrid(IDS.map((id) => ({ 'Ref#': id })))).toBuffer();
  const layers = [POINTS, [feature(IDS[0], 'Polygon', [])]];
  const service = await connect(
    startParkService({ workbook, layers, maxRecordCount: 2, ...options }),
  );
  const progressStream = new PassThrough();
  await downloadRegister(dir, { transport: fetchFromStandIns, firstWaitMs: 0, progressStream });
  return { urls: service.requests.map(({ url }) => url), progress: String(progressStream.read()) };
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
