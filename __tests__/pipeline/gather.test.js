import { execFile } from 'node:child_process';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import writeWorkbook from 'write-excel-file/node';
import { downloadRegister } from '../../pipeline/download/downloadRegister.js';
import { gatherPlaces } from '../../pipeline/gather/gatherPlaces.js';
import { readRecordPage } from '../../pipeline/gather/recordPage.js';
import { openRegisterFile } from '../../pipeline/openRegisterFile.js';
import { fromRoot } from '../../scripts/lib/paths.js';
import { summaryOf } from '../../src/services/register/placeSummary.js';
import { MILL_PAGES, SIGNIFICANCE } from '../nomination/support.js';
import { startArchives } from '../standIns/archives.js';
import { startMapPublishers } from '../standIns/mapPublishers.js';
import { startParkService } from '../standIns/parkService.js';
import { recordPage, startRecordPages } from '../standIns/recordPages.js';
import { connect, fetchFromStandIns } from '../support/network.js';
import { describeWithSharedData } from '../support/registers.js';
import { assembleFolder, buildFolder, feature, makeFolder, makeSource, toGrid } from './sources.js';

const [MILL, HALL] = ['70000002', '70000001'];
const MILL_ROW = {
  'Ref#': MILL,
  'Property Name': 'Thorne Woolen Mill',
  'NHL Designated Date': '1980-01-02',
};
const MILL_FIELDS = {
  'Architectural Styles': ['CLASSICAL REVIVAL', 'OTHER', 'LATE 19TH AND 20TH CENTURY REVIVALS'],
  Architects: ['Oak,Ira B.', 'Elm,Ash &amp; Yew', 'Unknown'],
  'Periods Of Significance': ['1875-1899', '1900-1924'],
  'Significant Years': ['1887'],
};

async function startServices(pages = { [MILL]: recordPage(MILL, MILL_FIELDS) }) {
  const archives = await connect(startArchives({ files: { [MILL]: MILL_PAGES } }));
  const gallery = await connect(startRecordPages(archives, pages));
  const asked = () => gallery.requests.splice(0).map(({ url }) => url.pathname.split('/').at(-1));
  return { archives, gallery, asked };
}

const gather = (dir, options) =>
  gatherPlaces(dir, { pauseMs: 0, progressStream: new PassThrough(), ...options });
const millIn = async (dir) => (await assembleFolder(dir)).places.find(({ id }) => id === MILL);

test('fills an official register from federal sources, and a new download keeps it', async () => {
  const workbook = await writeWorkbook(toGrid([{}, MILL_ROW])).toBuffer();
  const layers = [[feature(MILL, 'Point', [-97.6, 38.8])], [feature(MILL, 'Polygon', [])]];
  await connect(startParkService({ workbook, layers }));
  await connect(startMapPublishers());
  await startServices();
  const dir = makeFolder();
  const progressStream = new PassThrough();
  const download = () =>
    downloadRegister(dir, { transport: fetchFromStandIns, firstWaitMs: 0, progressStream });

  await download();
  expect(await gather(dir, { progressStream })).toContain('found 1 opening and 1 record page');
  await download();

  const { places, about, file } = await buildFolder(dir);
  expect(String(progressStream.read())).toMatch(/2 of 2 places, about .* left/);
  expect(about.official).toBe(true);
  expect(places[1]).toMatchObject({
    architect: 'Ira B. Oak; Elm, Ash & Yew',
    style: 'Neoclassical; Late 19th and 20th Century Revivals',
    period: '1875-1899; 1900-1924',
    detailsFields: null,
  });
  expect(summaryOf(openRegisterFile(file), MILL)).toEqual({
    text: SIGNIFICANCE,
    url: `https://npgallery.nps.gov/NRHP/GetAsset/NRHP/${MILL}_text`,
    source: 'nomination',
    page: 4,
  });
});

test('takes landmarks first, carries on after being killed, and asks for nothing twice', async () => {
  const { asked } = await startServices();
  const dir = makeSource({ rows: [{}, MILL_ROW] });
  expect(await gather(dir, { limit: 1 })).toContain('1 to go');
  expect(asked()).toEqual([MILL, `${MILL}_text`]);
  appendFileSync(join(dir, 'gathered.jsonl'), '{"id":"700');
  expect((await millIn(dir)).summary.page).toBe(4);

  expect(await gather(dir)).toContain('None is left');
  expect(asked()).toEqual([HALL, `${HALL}_text`]);
  await gather(dir);
  expect(asked()).toEqual([]);
});

test("leaves the maintainer's summary and details as they are, and not federal", async () => {
  const { asked } = await startServices();
  const files = {
    'summaries.csv': `Ref#,Summary,Source URL\n${MILL},A mill.,https://en.wikipedia.org/wiki/Mill\n`,
    'details.csv': `Ref#,Architect,Style,Year Built\n${MILL},Ann Elm,,\n`,
  };
  const dir = makeSource({ rows: [MILL_ROW], files });
  await gather(dir);
  expect(asked()).toEqual([MILL]);
  expect(await millIn(dir)).toMatchObject({
    summary: { text: 'A mill.', source: 'wikipedia' },
    architect: 'Ann Elm',
    style: expect.stringContaining('Neoclassical'),
    detailsFields: ['architect'],
  });
  expect((await buildFolder(dir)).about.credits).toEqual([expect.stringContaining('CC BY-SA')]);
});

test('asks nothing about a withheld place or its amendment', async () => {
  const { asked } = await startServices();
  const amendment = { 'Property Name': 'Thorne Woolen Mill (Boundary Increase)' };
  await gather(makeSource({ rows: [{ ...MILL_ROW, 'Restricted Address': 'TRUE' }, amendment] }));
  expect(asked()).toEqual([]);
});

test('a record page that says "Address Restricted" withholds its place', async () => {
  const { asked } = await startServices({
    [MILL]: recordPage(MILL, { Note: ['Address Restricted'] }),
  });
  const dir = makeSource({ rows: [MILL_ROW] });
  await gather(dir);
  expect(asked()).toEqual([MILL]);
  expect(await millIn(dir)).toBeUndefined();
});

test('an opening that names a withheld site is not shown', async () => {
  await startServices();
  const site = { 'Property Name': 'Ada Thorne Site', 'Restricted Address': 'TRUE' };
  const dir = makeSource({ rows: [site, MILL_ROW] });
  expect(await gather(dir)).toContain('found 1 opening');
  expect((await millIn(dir)).summary).toBeNull();
});

const galleryPage = (body) => `<html><title>NPGallery</title><body>${body}</body></html>`;
const MAINTENANCE = galleryPage('Down for maintenance');

test.each([
  503,
  '<html>Please wait</html>',
  MAINTENANCE,
  galleryPage('National Register of Historic Places. Status: back at noon.'),
  galleryPage('Database server not found'),
  recordPage(HALL),
])('tries again last after %s', async (page) => {
  const { gallery, asked } = await startServices({ [MILL]: page });
  const dir = makeSource({ rows: [{}, MILL_ROW] });
  expect(await gather(dir, { limit: 1 })).toContain('1 failed');
  asked();
  gallery.pages = { [MILL]: recordPage(MILL, MILL_FIELDS) };
  await gather(dir);
  expect(asked()).toEqual([HALL, `${HALL}_text`, MILL]);
  expect((await millIn(dir)).period).toBe('1875-1899; 1900-1924');
});

test('stops when five places in a row are refused', async () => {
  const { archives, asked } = await startServices();
  archives.failures = { all: 'forbidden' };
  const rows = Array.from({ length: 8 }, (_, index) => ({ 'Ref#': index + 1 }));
  await expect(gather(makeSource({ rows }))).rejects.toThrow(/5 places failed in a row.* 8 to go/);
  expect(asked().filter((name) => /^\d+$/.test(name))).toHaveLength(5);
});

test('stops when five pages in a row say nothing of their records', async () => {
  const ids = Array.from({ length: 8 }, (_, index) => `7100000${index}`);
  await startServices(Object.fromEntries(ids.map((id) => [id, MAINTENANCE])));
  const rows = ids.map((id) => ({ 'Ref#': id }));
  await expect(gather(makeSource({ rows }))).rejects.toThrow(/5 places failed in a row.* 8 to go/);
});

test('the page that an unused number gets means no record, but only while records are served', async () => {
  const blank = (number) => galleryPage(`Nothing to show for ${number}`);
  const working = { [MILL]: recordPage(MILL), [HALL]: blank(HALL), 99999999: blank(99999999) };
  const { gallery } = await startServices(working);
  const dir = makeSource({ rows: [{}, MILL_ROW] });
  await gather(dir, { limit: 1 });

  gallery.pages = { [MILL]: MAINTENANCE, [HALL]: MAINTENANCE, 99999999: MAINTENANCE };
  expect(await gather(dir)).toContain('1 failed');
  gallery.pages = { ...working, [HALL]: MAINTENANCE };
  expect(await gather(dir)).toContain('1 failed');
  gallery.pages = working;
  expect(await gather(dir)).toContain('None is left');
});

test('a damaged line stops the build, and is named', async () => {
  const dir = makeSource({});
  const opening = { text: 'A hall.', page: 1, url: 'https://example.org/' };
  writeFileSync(
    join(dir, 'gathered.jsonl'),
    `{"id":"1"}\n${JSON.stringify({ id: HALL, opening })}\n`,
  );
  await expect(assembleFolder(dir)).rejects.toThrow(/line 2.*not a federal address/);
});

const ID_LABEL = 'National Register Information System ID';

test.each([
  `<b>${ID_LABEL}:</b> 1 <b>Architects:</b> Oak,Ira; Elm &amp; Ash <b>Rating:</b> none`,
  `<tr><th>${ID_LABEL}</th><td>:</td><td>1</td><th>Architects :</th><td><a>Oak,Ira</a>\n<a>Elm &amp; Ash</a></td><th>File Size (bytes):</th></tr>`,
  `<script>Architects: no</script><p>${ID_LABEL}: 1</p><p>Architects: Oak,Ira<br>Elm &amp; Ash</p><p>Parks: none</p>`,
])('reads a record page by its labels: %s', (html) => {
  expect(readRecordPage(html, '1').architects).toEqual(['Oak,Ira', 'Elm & Ash']);
  expect(readRecordPage(html, '2')).toBeNull();
});

const readFields = (fields) =>
  readRecordPage(`<dl><dt>${ID_LABEL}:</dt><dd>1</dd>${fields}</dl><div>Contact us</div>`, '1');

test.each([
  ['<dt>Note:</dt><dd>Address Restricted</dd>', { address: 'Address Restricted' }],
  ['<dt>Note:</dt><dd>Location: restricted</dd>', { address: 'Location: restricted' }],
  ['<dt>Notes:</dt></dl><dl>Restricted', { address: 'Restricted; Contact us' }],
  ['<p>Note: Elm Rd.</p><p>Note: Restricted</p>', { address: 'Elm Rd.; Restricted' }],
  ['<dt>Architects:</dt><dd>Elm,Ash &amp;\r\n  Yew</dd>', { architects: ['Elm,Ash & Yew'] }],
  ['<dt>Architectural\nStyles:</dt><dd>GREEK\n REVIVAL</dd>', { styles: ['GREEK REVIVAL'] }],
  ['<pre>Architects: Oak\nNote: Restricted</pre>', { architects: ['Oak'], address: 'Restricted' }],
])('reads the whole of the last value in %j', (fields, record) => {
  expect(readFields(fields)).toMatchObject(record);
});

test('runs from the command line, and refuses a limit that is no count', async () => {
  const { archives, gallery } = await startServices();
  const dir = makeSource({ rows: [{}, MILL_ROW] });
  const preload = pathToFileURL(fromRoot('__tests__/nomination/routeProcessToStandIns.js')).href;
  const STAND_INS = JSON.stringify(
    [archives, gallery].map(({ hosts, origin }) => ({ hosts, origin })),
  );
  const run = (limit) =>
    promisify(execFile)(
      process.execPath,
      ['--import', preload, 'pipeline/cli.js', 'gather', '--in', dir, '--limit', limit],
      { env: { STAND_INS } },
    );
  await expect(run('ten')).rejects.toThrow('whole number');
  expect((await run('1')).stdout).toContain('Asked about 1 place: found 1 opening');
  expect(readFileSync(join(dir, 'gathered.jsonl'), 'utf8')).toContain('lantern');
});

describeWithSharedData('real nominations', () => {
  test("each gives its own place's opening, and an amendment with no statement gives none", async () => {
    await startServices();
    const rows = [
      { 'Ref#': '85002934', 'Property Name': 'Bagley, John N., House' },
      { 'Ref#': '95000531', 'Property Name': 'Architects Building' },
      { 'Ref#': '78000246', 'Property Name': 'Montpelier Historic District' },
    ];
    const dir = makeSource({ rows });
    await gather(dir);
    expect((await assembleFolder(dir)).places.map(({ summary }) => summary?.text)).toEqual([
      expect.stringContaining('Architects Building'),
      expect.stringContaining('Bagley'),
      undefined,
    ]);
  });
});
