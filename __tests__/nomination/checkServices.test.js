import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { fromRoot } from '../../scripts/lib/paths.js';
import { startArchives } from '../standIns/archives.js';
import { startLibrary } from '../standIns/library.js';
import { recordPage, startRecordPages } from '../standIns/recordPages.js';
import { connect } from '../support/network.js';
import { MILL_PAGES } from './support.js';

const PRELOAD = pathToFileURL(fromRoot('__tests__/nomination/routeProcessToStandIns.js')).href;

let cwd;
beforeEach(() => (cwd = mkdtempSync(join(tmpdir(), 'atlas-check-'))));
afterEach(() => rmSync(cwd, { recursive: true }));

async function startServices() {
  const text = MILL_PAGES.join('\n');
  const hits = [{ id: 'ny0001', title: 'Brooklyn Bridge, New York, NY' }];
  const entry = { refNumber: '66000004', text, contributedText: text, file: MILL_PAGES };
  const files = { 95000531: MILL_PAGES, 85002934: MILL_PAGES };
  const archives = await connect(
    startArchives({ files, landmarkFiles: { 66000004: MILL_PAGES }, catalog: { 41374786: entry } }),
  );
  const temple = recordPage('85000942', {
    'Architectural Styles': ['CLASSICAL REVIVAL'],
    Architects: ['Smith,Rea &amp; Lovitt'],
    'Periods Of Significance': ['1900-1924'],
  });
  return [
    archives,
    await connect(startLibrary({ surveys: hits, pictures: hits })),
    await connect(startRecordPages(archives, { 85000942: temple })),
  ];
}

function checkServices(standIns) {
  const routes = JSON.stringify(standIns.map(({ hosts, origin }) => ({ hosts, origin })));
  const args = ['--import', PRELOAD, fromRoot('scripts/checkServices.js')];
  return new Promise((resolve) =>
    execFile(process.execPath, args, { cwd, env: { STAND_INS: routes } }, (error, out, errors) =>
      resolve({ code: error?.code ?? 0, output: out + errors }),
    ),
  );
}

test('passes when every route answers', async () => {
  const { code, output } = await checkServices(await startServices());
  expect(output).toContain('first address: 5 pages, statement of significance on page 4');
  expect(output).toContain('14 of 14 checks passed');
  expect(code).toBe(0);
});

test('names each route that fails, and leaves a blocking Library alone in later runs', async () => {
  const [archives, library, gallery] = await startServices();
  archives.failures = { pdfHost: 'webPage' };
  library.fail('tooMany');

  const { code, output } = await checkServices([archives, library, gallery]);
  await checkServices([archives, library, gallery]);

  expect(output).toMatch(/FAILED {2}NPGallery, second address: .*\(blocked\)/);
  expect(output).toContain('10 of 14 checks passed');
  expect(code).toBe(1);
  expect(library.requests).toHaveLength(1);
});
