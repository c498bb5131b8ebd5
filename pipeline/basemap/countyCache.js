import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateSync, inflateSync } from 'node:zlib';
import { attempt } from 'es-toolkit';
import { codeFrom } from '../codeFrom.js';
import projectRoot from '../projectRoot.cjs';
import { replaceFile } from '../replaceFile.js';
import { cutCounty } from './cutCounty.js';

export const COUNTY_CACHE = join(projectRoot, '.cache/counties');

function hashOf(parts) {
  const hash = createHash('sha256');
  parts.forEach((part) => hash.update(part));
  return hash.digest('hex').slice(0, 24);
}

/**
 * Gives `readCounty(county)`, which is `cutCounty` with a memory. What it keeps holds until the
 * county's files, the public places in it, or the code that cuts it change.
 */
export function createCountyReader(seedsNear, cacheDir) {
  const code = hashOf([...codeFrom(join(projectRoot, 'pipeline/basemap/cutCounty.js')).values()]);
  const keyFor = ({ box }) => hashOf([code, JSON.stringify(box && seedsNear(box))]);

  return async (county) => {
    const files = [county.roads, county.areawater].map((file) => (file ? readFileSync(file) : '-'));
    const cacheFile = join(cacheDir, `${county.code}-${hashOf(files)}`);
    // A missing or damaged entry is worked out again.
    const [, kept] = attempt(() => JSON.parse(inflateSync(readFileSync(cacheFile))));
    if (kept && kept.key === keyFor(kept)) return { ...kept, wasKept: true };

    const cut = await cutCounty(county, seedsNear);
    replaceFile(cacheFile, deflateSync(JSON.stringify({ ...cut, key: keyFor(cut) })));
    return cut;
  };
}
