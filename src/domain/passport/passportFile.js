import { z } from 'zod';
import { ERAS } from './visitEras.js';
import { STYLES } from './visitStyles.js';
import { formatBytes, formatCount } from '../../utils/format.js';
import {
  TAKEAWAY_LIMIT,
  takeawayFields,
  takeawayProblem,
  takeawaysOf,
  tidyLine,
} from './takeaways.js';
import { CHOICES } from './mergeVisits.js';

const FORMAT = 'historic-places-atlas-passport';
const VERSION = 1;
export const MAX_FILE_BYTES = 25_000_000;
const OPENING_BYTES = 400;
const LONGEST_NAME = 500;

/** A file that cannot be imported, with a message fit to show. */
class PassportFileError extends Error {
  name = 'PassportFileError';
}

const FOREIGN = 'This file is not a passport exported from Historic Places Atlas.';
const DAMAGED =
  'This passport file is cut off, or is no longer plain JSON in UTF-8. Export or copy it again.';
const NEWER = 'This passport comes from a newer release. Update the app, then import it again.';

const text = z.string('is missing or is not text').overwrite(tidyLine);
const name = text.max(LONGEST_NAME, 'is too long');
const takeaway = text.refine(
  (words) => !takeawayProblem(words),
  `is over ${TAKEAWAY_LIMIT} characters`,
);

// Other programs write a space for the T, and leave the colon out of the offset.
const time = text
  .overwrite((typed) => typed.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true, error: 'is not a time like 2024-03-04T20:00:00Z' }))
  .transform((iso) => new Date(iso).toISOString());

const oneOf = (choices) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? value.normalize().trim() : value) || null,
    z.enum(choices, "is not on the app's list").nullable(),
  );

const exportedVisit = z.object(
  {
    id: name.min(1, 'is empty'),
    placeId: name.min(1, 'is empty'),
    placeName: name.min(1, 'is empty'),
    locality: name,
    visitedAt: time,
    day: text.check(z.iso.date('is not a date like 2024-03-04')),
    takeaway,
    otherTakeaways: z.array(takeaway, 'is not a list').default([]),
    style: oneOf(STYLES),
    era: oneOf(ERAS),
    editedAt: z.partialRecord(z.enum(CHOICES), time, 'is not a set of times').default({}),
  },
  'is not a visit',
);

const toExported = ({ superseded, editedAt, ...visit }) =>
  Object.keys(editedAt).length > 0 ? { ...visit, editedAt } : visit;

export function writePassportFile(visits, now) {
  const passport = {
    format: FORMAT,
    version: VERSION,
    exportedAt: now.toISOString(),
    visits: visits.map(toExported),
  };
  return `${JSON.stringify(passport, null, 2)}\n`;
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    const opening = String.fromCharCode(...bytes.subarray(0, OPENING_BYTES).filter(Boolean));
    throw new PassportFileError(opening.includes(FORMAT) ? DAMAGED : FOREIGN);
  }
}

function readVisits(entries) {
  const ids = new Set();
  return entries.map((entry, index) => {
    const refuse = (field, problem) => {
      const subject = `${field ? `The "${field}" of entry` : 'Entry'} ${formatCount(index + 1)}`;
      return new PassportFileError(`${subject} in this file ${problem}.`);
    };
    const { data: visit, error } = exportedVisit.safeParse(entry);
    if (error) throw refuse(error.issues[0].path[0], error.issues[0].message);
    if (ids.has(visit.id)) throw refuse('id', 'is used twice');
    ids.add(visit.id);
    return Object.assign(visit, takeawayFields(takeawaysOf(visit)));
  });
}

/** The visits in a file (`{ size, bytes() }`): all of them, or a PassportFileError. */
export async function readPassportFile(file) {
  if (file.size > MAX_FILE_BYTES) {
    throw new PassportFileError(
      `This file is too large to be a passport: the limit is ${formatBytes(MAX_FILE_BYTES)}.`,
    );
  }
  const passport = parseJson(await file.bytes());
  if (passport?.format !== FORMAT) throw new PassportFileError(FOREIGN);
  const version = Number(passport.version);
  if (version > VERSION) throw new PassportFileError(NEWER);
  if (version !== VERSION || !Array.isArray(passport.visits)) {
    throw new PassportFileError(DAMAGED);
  }
  return readVisits(passport.visits);
}
