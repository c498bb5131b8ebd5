import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { formatCount } from '../../src/utils/format.js';
import { InputError } from '../InputError.js';
import { parseJson } from '../source/readFile.js';
import { keptPart } from './parts.js';

const SERVICE_URL =
  'https://mapservices.nps.gov/arcgis/rest/services/cultural_resources/nrhp_locations/MapServer';

const REPLY = z.looseObject({ error: z.looseObject({}).optional() });
const COUNT = z.object({ count: z.int().positive() });
const PAGE = z.object({ features: z.array(z.looseObject({})) });

const queryUrl = (layer, params) =>
  `${SERVICE_URL}/${layer}/query?${new URLSearchParams({ where: '1=1', ...params })}`;

const readReply = (schema) => (bytes) => {
  const { error } = parseJson(String(bytes), REPLY, 'the reply');
  if (error) throw new Error(`the map service reports error ${error.code} (${error.message})`);
  return parseJson(String(bytes), schema, 'the reply');
};

const objectIdOf = (feature) => feature.properties?.OBJECTID ?? feature.id;

/** Every feature of a map layer, as the text of a GeoJSON file. */
export async function downloadLayer({ layer, pageSize }, { fetchChecked, partsDir, progress }) {
  const countUrl = queryUrl(layer, { returnCountOnly: true, f: 'json' });
  const { count } = await fetchChecked(countUrl, readReply(COUNT));
  // Pages kept from a layer of another size belong to another edition.
  const pagesDir = join(partsDir, `layer-${layer}-of-${count}`);

  async function fetchPage(resultOffset) {
    const url = queryUrl(layer, {
      outFields: '*',
      outSR: 4326,
      orderByFields: 'OBJECTID',
      resultOffset,
      resultRecordCount: pageSize,
      f: 'geojson',
    });
    return JSON.stringify((await fetchChecked(url, readReply(PAGE))).features);
  }

  const lines = [];
  const objectIds = new Set();
  progress.start(count, 0, { subject: `Map layer ${layer}`, things: 'features' });
  try {
    // The service may send fewer rows than were asked for, so the offset follows the rows received.
    while (lines.length < count) {
      const offset = lines.length;
      const kept = await keptPart(join(pagesDir, `${offset}.json`), () => fetchPage(offset));
      const features = JSON.parse(kept);
      if (features.length === 0) break;
      lines.push(...features.map((feature) => JSON.stringify(feature)));
      features.forEach((feature) => objectIds.add(objectIdOf(feature)));
      progress.update(lines.length);
    }
  } finally {
    progress.stop();
  }

  if (objectIds.size !== count) {
    rmSync(pagesDir, { recursive: true, force: true });
    throw new InputError(
      `Map layer ${layer} counts ${formatCount(count)} features but sent ${formatCount(objectIds.size)}. It may be being updated: run the download again.`,
    );
  }
  return `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`;
}
