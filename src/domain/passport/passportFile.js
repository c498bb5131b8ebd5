import { formatBytes, formatCount } from '../../utils/format.js';
import { SECTIONS } from './passportEntries.js';

const FORMAT = 'historic-places-atlas-passport';
const VERSION = 2;
const OPENING_BYTES = 400;

export const MAX_FILE_BYTES = 100_000_000;
// A value takes ten times more memory than text, so a file of bare brackets needs limits of its own.
const MOST_VALUES = 6_000_000;
const DEEPEST = 16;
const [QUOTE, BACKSLASH, COMMA, BRACKET, END_BRACKET, BRACE, END_BRACE] = [...'"\\,[]{}'].map(
  (character) => character.charCodeAt(0),
);

/** A file that cannot be imported or written, with a message fit to show. */
class PassportFileError extends Error {
  name = 'PassportFileError';
}

const FOREIGN = 'This file is not a passport exported from Historic Places Atlas.';
const DAMAGED =
  'This passport file is cut off, or is no longer plain JSON in UTF-8. Export or copy it again.';
const NEWER = 'This passport comes from a newer release. Update the app, then import it again.';
const TOO_LARGE = `This file is too large to be a passport: the limit is ${formatBytes(MAX_FILE_BYTES)}.`;
const TOO_INTRICATE = 'This file is nested too deeply, or has too many parts, to be a passport.';
const TOO_FULL = `Your passport is more than one file can hold (${formatBytes(MAX_FILE_BYTES)}).`;

function isSafeToParse(bytes) {
  let depth = 0;
  let values = 0;
  for (let at = 0; at < bytes.length && depth <= DEEPEST && values <= MOST_VALUES; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      at += 1;
      while (at < bytes.length && bytes[at] !== QUOTE) at += bytes[at] === BACKSLASH ? 2 : 1;
    } else if (byte === COMMA) values += 1;
    else if (byte === END_BRACKET || byte === END_BRACE) depth -= 1;
    else if (byte === BRACKET || byte === BRACE) {
      depth += 1;
      values += 1;
    }
  }
  return depth <= DEEPEST && values <= MOST_VALUES;
}

const isEmptyHistory = (editedAt) => editedAt && Object.keys(editedAt).length === 0;
const toLine = (entry) =>
  `\n${JSON.stringify(isEmptyHistory(entry.editedAt) ? { ...entry, editedAt: undefined } : entry)}`;

/** `{ visits, lists, deletions }` as JSON, an entry a line. It is never a file too large to read. */
export function writePassportFile(passport, now) {
  const heading = `"format":"${FORMAT}","version":${VERSION},"exportedAt":"${now.toISOString()}"`;
  const sections = Object.keys(SECTIONS).map(
    (section) => `\n"${section}":[${passport[section].map(toLine)}\n]`,
  );
  const text = `{${heading},${sections}}\n`;
  // A text this short is within every limit, whatever it holds.
  if (text.length <= MOST_VALUES) return text;
  const bytes = new TextEncoder().encode(text);
  if (bytes.length > MAX_FILE_BYTES || !isSafeToParse(bytes)) throw new PassportFileError(TOO_FULL);
  return text;
}

function parseJson(bytes) {
  if (!isSafeToParse(bytes)) throw new PassportFileError(TOO_INTRICATE);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    const opening = String.fromCharCode(...bytes.subarray(0, OPENING_BYTES).filter(Boolean));
    throw new PassportFileError(opening.includes(FORMAT) ? DAMAGED : FOREIGN);
  }
}

function readEntries(entries, { noun, schema }) {
  if (!Array.isArray(entries)) throw new PassportFileError(DAMAGED);
  const ids = new Set();
  return entries.map((entry, index) => {
    function refuse(field, problem) {
      const subject = field ? `The "${field}" of ${noun}` : noun[0].toUpperCase() + noun.slice(1);
      return new PassportFileError(`${subject} ${formatCount(index + 1)} in this file ${problem}.`);
    }
    const { data, error } = schema.safeParse(entry);
    if (error) throw refuse(error.issues[0].path[0], error.issues[0].message);
    if (ids.has(data.id)) throw refuse('id', 'is used twice');
    ids.add(data.id);
    return data;
  });
}

/** The passport in a file (`{ size, bytes() }`): all of it, or a PassportFileError. */
export async function readPassportFile(file) {
  if (file.size > MAX_FILE_BYTES) throw new PassportFileError(TOO_LARGE);
  const passport = parseJson(await file.bytes());
  if (passport?.format !== FORMAT) throw new PassportFileError(FOREIGN);
  const version = ['number', 'string'].includes(typeof passport.version) && +passport.version;
  if (version > VERSION) throw new PassportFileError(NEWER);
  if (version !== 1 && version !== VERSION) throw new PassportFileError(DAMAGED);
  // Format 1 had only visits.
  const { visits, lists = [], deletions = [] } = passport;
  return {
    visits: readEntries(visits, SECTIONS.visits),
    lists: readEntries(lists, SECTIONS.lists),
    deletions: readEntries(deletions, SECTIONS.deletions),
  };
}
