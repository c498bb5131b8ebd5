import { readFileSync, statSync } from 'node:fs';
import { z } from 'zod';
import { formatBytes } from '../../src/utils/format.js';
import { InputError } from '../InputError.js';

// A file is held in memory as one string, and V8's longest is a little over 500 MB.
const MAX_TEXT_BYTES = 400_000_000;

export function readBytes(file, maxBytes) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new InputError(`${file} is missing.`);
  if (stats.size > maxBytes) {
    throw new InputError(
      `${file} is ${formatBytes(stats.size)}, over the limit of ${formatBytes(maxBytes)}.`,
    );
  }
  return readFileSync(file);
}

export function readText(file) {
  const bytes = readBytes(file, MAX_TEXT_BYTES);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(`${file} is not UTF-8 text. Save it again with that encoding.`);
  }
}

/** Parses `text` and checks it against a zod schema. Errors start with `subject`. */
export function parseJson(text, schema, subject) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (error) {
    const cause = error.message.replace(/\s+/g, ' ');
    throw new InputError(`${subject} is cut off or is not JSON (${cause}).`);
  }
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const where = path.length > 0 ? ` at ${z.core.toDotPath(path)}` : '';
  throw new InputError(`${subject} has the wrong shape${where} (${message}).`);
}

export const readJson = (file, schema) => parseJson(readText(file), schema, file);
