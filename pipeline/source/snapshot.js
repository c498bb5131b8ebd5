import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { InputError } from '../InputError.js';
import { readJson } from './readFile.js';
import { SOURCE_FILES, UNFINISHED_DOWNLOAD } from './sourceFiles.js';

const DOWNLOADED_FILES = ['sheet', 'points', 'polygons', 'surveys'].map((key) => SOURCE_FILES[key]);
const CHANGED_NOTE = 'These files are not exactly those of a complete official download.';

const SNAPSHOT = z.object({
  title: z
    .string()
    .trim()
    .nullish()
    .transform((title) => title || 'National Register of Historic Places'),
  asOf: z.coerce.string().default('an unknown date'),
  official: z.boolean().default(false),
  sample: z.boolean().default(false),
  note: z.string().default(''),
  credits: z.array(z.string()).default([]),
  checksums: z.record(z.string(), z.string()).optional(),
});

/** The SHA-256 of each file that a download writes, by name. */
export function checksumsOf(dir) {
  const checksum = (name) =>
    createHash('sha256')
      .update(readFileSync(join(dir, name)))
      .digest('hex');
  const present = DOWNLOADED_FILES.filter((name) => existsSync(join(dir, name)));
  return Object.fromEntries(present.map((name) => [name, checksum(name)]));
}

function isAsDownloaded(dir, recorded) {
  const actual = checksumsOf(dir);
  return DOWNLOADED_FILES.every((name) => name in actual && actual[name] === recorded?.[name]);
}

/** What the folder says about itself. It is `official` only while it is exactly as downloaded. */
export function readSnapshot(dir) {
  const file = join(dir, SOURCE_FILES.snapshot);
  if (!existsSync(file)) {
    if (!existsSync(join(dir, UNFINISHED_DOWNLOAD))) {
      return SNAPSHOT.parse({ note: 'The source of these files was not recorded.' });
    }
    throw new InputError(`The download into ${dir} was interrupted. Run it again to finish it.`);
  }
  const { checksums, ...snapshot } = readJson(file, SNAPSHOT);
  if (!snapshot.official || isAsDownloaded(dir, checksums)) return snapshot;
  return { ...snapshot, official: false, note: `${CHANGED_NOTE} ${snapshot.note}`.trim() };
}
