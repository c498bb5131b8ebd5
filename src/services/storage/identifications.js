import { StorageError } from './StorageError.js';
import { readUnsharedText, writeUnsharedText } from './unsharedText';

// Identifications hold the user's position, so they are kept apart from the backed-up database.
const FILE_NAME = 'identifications.jsonl';

const readLines = () => readUnsharedText(FILE_NAME).split('\n').filter(Boolean);

export const countIdentifications = () => readLines().length;
export const clearIdentifications = () => writeUnsharedText(FILE_NAME, '');

/** Adds those that are not there already. */
export function keepIdentifications(identifications) {
  if (identifications.length === 0) return;
  try {
    const lines = new Set([...readLines(), ...identifications.map((one) => JSON.stringify(one))]);
    writeUnsharedText(FILE_NAME, [...lines].join('\n'));
  } catch (error) {
    throw new StorageError('notSaved', error);
  }
}
