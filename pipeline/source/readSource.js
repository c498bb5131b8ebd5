import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { InputError } from '../InputError.js';
import { readGathered } from './gathered.js';
import { readLayer } from './readLayer.js';
import { readSnapshot } from './snapshot.js';
import { SOURCE_FILES } from './sourceFiles.js';
import { readDetailRows, readSheetRows, readSummaryRows } from './tables.js';

const OTHER_TABLES = [SOURCE_FILES.details, SOURCE_FILES.summaries];

/** listed.xlsx or listed.csv, or else the folder's only other spreadsheet, whatever its name. */
function findSheet(dir) {
  const sheets = readdirSync(dir).filter(
    (name) => /^[^.~].*\.(?:xlsx|csv)$/i.test(name) && !OTHER_TABLES.includes(name.toLowerCase()),
  );
  const named = sheets.filter((name) => /^listed\.\w+$/i.test(name));
  const candidates = named.length > 0 ? named : sheets;
  if (candidates.length === 1) return candidates[0];
  throw new InputError(
    candidates.length === 0
      ? `${dir} has no listed.xlsx or listed.csv.`
      : `${dir} has more than one sheet (${candidates.join(', ')}). Keep the one to build from.`,
  );
}

/** One of the maintainer's own tables, in any letter case, if the folder has it. */
function findTable(dir, wanted) {
  const name = readdirSync(dir).find((each) => each.toLowerCase() === wanted);
  return name && join(dir, name);
}

/** Everything in a source folder but the surveys, with its cells cleaned and typed. */
export async function readSource(dir) {
  if (!statSync(dir, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InputError(`${dir} is not a folder.`);
  }
  const snapshot = readSnapshot(dir);
  return {
    snapshot,
    rows: await readSheetRows(join(dir, snapshot.official ? SOURCE_FILES.sheet : findSheet(dir))),
    features: [SOURCE_FILES.points, SOURCE_FILES.polygons].flatMap((name) =>
      readLayer(join(dir, name)),
    ),
    details: await readDetailRows(findTable(dir, SOURCE_FILES.details)),
    summaries: await readSummaryRows(findTable(dir, SOURCE_FILES.summaries)),
    gathered: readGathered(join(dir, SOURCE_FILES.gathered)),
  };
}
