import { appendFileSync, existsSync, statSync, truncateSync } from 'node:fs';
import { z } from 'zod';
import { isAllowedUrl } from '../../src/domain/privacy/isAllowedUrl.js';
import { parseJson, readBytes } from './readFile.js';

const MAX_BYTES = 400_000_000;

const terms = z.array(z.string().min(1));
// A part is null where the source has nothing, and absent where it has yet to answer.
const ENTRY = z.object({
  id: z.string(),
  record: z
    .object({ architects: terms, styles: terms, periods: terms, address: z.string() })
    .nullish(),
  opening: z
    .object({
      text: z.string().min(1),
      page: z.number().int().nullable(),
      url: z.string().refine(isAllowedUrl, 'it is not a federal address'),
    })
    .nullish(),
});

/** The file's whole lines. A run that was killed may have left half of its last one. */
function wholeLines(file) {
  const bytes = existsSync(file) ? readBytes(file, MAX_BYTES) : Buffer.alloc(0);
  return bytes.subarray(0, bytes.lastIndexOf('\n') + 1);
}

/** What `gather` has found, by reference number, with the place tried longest ago first. */
export function readGathered(file) {
  const entries = new Map();
  const lines = wholeLines(file).toString().split('\n');
  lines.forEach((line, index) => {
    if (!line.trim()) return;
    const entry = parseJson(line, ENTRY, `${file}, line ${index + 1},`);
    entries.delete(entry.id);
    entries.set(entry.id, entry);
  });
  return entries;
}

/** Gives `keep(entry)`, which adds a line that takes the place of any earlier one for its number. */
export function openGathered(file) {
  const { length } = wholeLines(file);
  if (existsSync(file) && statSync(file).size > length) truncateSync(file, length);
  return (entry) => appendFileSync(file, `${JSON.stringify(entry)}\n`);
}
