import { readUnsharedText } from '../../src/services/storage/unsharedText';

export const storedIdentifications = () =>
  readUnsharedText('identifications.jsonl')
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
