import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import cliProgress from 'cli-progress';
import { z } from 'zod';
import { formatDate } from '../../src/utils/format.js';
import { parseJson } from '../source/readFile.js';
import { checksumsOf } from '../source/snapshot.js';
import { SOURCE_FILES, UNFINISHED_DOWNLOAD } from '../source/sourceFiles.js';
import { readSheetRows } from '../source/tables.js';
import { downloadBasemap } from './downloadBasemap.js';
import { downloadLayer } from './downloadLayer.js';
import { downloadSheet } from './downloadSheet.js';
import { createFetchChecked } from './fetchChecked.js';

const POINTS = { layer: 0, pageSize: 2000 };
const POLYGONS = { layer: 1, pageSize: 200 };
const SURVEYS_URL =
  'https://raw.githubusercontent.com/LibraryOfCongress/data-exploration/be9fb842f8e5de70dde057d6a897559689e5d36e/loc.gov%20JSON%20API/geocoding-hhh/complete_geocoding_results.json';

const SURVEYS = z
  .record(z.string(), z.unknown())
  .refine((byId) => !('error' in byId), 'it reports an error');

const describeDownload = (date) => ({
  title: 'National Register of Historic Places',
  asOf: formatDate(date),
  official: true,
  note: "The National Park Service's list of listed properties, with positions and outlines from its two map layers.",
  credits: ['National Park Service (public domain)', 'Library of Congress (CC0): survey locations'],
});

function checkSurveys(bytes) {
  parseJson(String(bytes), SURVEYS, 'the reply');
  return bytes;
}

/** With no snapshot.json in between, a folder caught half replaced is refused by `build`. */
function moveIntoPlace(partsDir, dir, names) {
  rmSync(join(dir, SOURCE_FILES.snapshot), { force: true });
  for (const name of [...names, SOURCE_FILES.snapshot]) {
    renameSync(join(partsDir, name), join(dir, name));
  }
  rmSync(partsDir, { recursive: true });
}

/**
 * Fills a source folder, with every county's streets too if `streets` is set. What the folder held
 * stays as it was until everything has arrived, and files that a download does not supply stay.
 */
export async function downloadRegister(
  dir,
  { streets = false, transport = fetch, firstWaitMs = 1000, progressStream = process.stderr } = {},
) {
  const partsDir = join(dir, UNFINISHED_DOWNLOAD);
  mkdirSync(partsDir, { recursive: true });
  const fetchChecked = createFetchChecked({ transport, firstWaitMs });
  const progress = new cliProgress.SingleBar({
    format: '{subject} [{bar}] {value} of {total} {things}',
    stream: progressStream,
    noTTYOutput: true,
  });
  const context = { fetchChecked, partsDir, progress };
  const names = [];
  const keep = (name, content) => {
    writeFileSync(join(partsDir, name), content);
    names.push(name);
  };

  const sheet = await downloadSheet(context);
  keep(SOURCE_FILES.sheet, sheet.content);
  // A sheet that cannot be built must not replace one that can.
  await readSheetRows(join(partsDir, SOURCE_FILES.sheet));
  keep(SOURCE_FILES.points, await downloadLayer(POINTS, context));
  keep(SOURCE_FILES.polygons, await downloadLayer(POLYGONS, context));
  keep(SOURCE_FILES.surveys, await fetchChecked(SURVEYS_URL, checkSurveys));
  const basemap = await downloadBasemap(dir, { ...context, streets });

  const snapshot = { ...describeDownload(sheet.date), checksums: checksumsOf(partsDir) };
  writeFileSync(join(partsDir, SOURCE_FILES.snapshot), `${JSON.stringify(snapshot, null, 2)}\n`);
  basemap.moveIntoPlace();
  moveIntoPlace(partsDir, dir, names);
  return `Downloaded the register of ${snapshot.asOf} into ${dir}`;
}
