import { existsSync, readFileSync } from 'node:fs';
import { replaceFile } from '../replaceFile.js';

/** The file's bytes, which `fetchContent` supplies unless an earlier run has kept them. */
export async function keptPart(file, fetchContent) {
  if (!existsSync(file)) replaceFile(file, await fetchContent());
  return readFileSync(file);
}
