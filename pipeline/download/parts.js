import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

/** The file's bytes, which `fetchContent` supplies unless an earlier run has kept them. */
export async function keptPart(file, fetchContent) {
  if (!existsSync(file)) {
    const content = await fetchContent();
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(`${file}.partial`, content);
    renameSync(`${file}.partial`, file);
  }
  return readFileSync(file);
}
