import AdmZip from 'adm-zip';
import { read as readShapefile } from 'shapefile';
import { z } from 'zod';
import { formatBytes } from '../../src/utils/format.js';
import { InputError } from '../InputError.js';
import { readBytes, readJson } from '../source/readFile.js';

const MAX_BYTES = 500_000_000;
const PART = /(?:^|\/)[^./][^/]*\.(shp|dbf|prj)$/i;
// NAD83 and WGS 84 differ by a metre or two, which no map of ours can show.
const DEGREES = /^\s*GEOGCS\[.*(?:North_American(?:_Datum)?_1983|NAD83|WGS[ _](?:19)?84)/is;

const COLLECTION = z.object({
  features: z.array(z.object({ properties: z.looseObject({}), geometry: z.any() })),
});

/** Whether a part is shorter than its header says. The library would read what is left of it. */
const isCutOff = (shp, dbf) =>
  shp.length < 2 * shp.readUInt32BE(24) ||
  dbf.length < dbf.readUInt16LE(8) + dbf.readUInt32LE(4) * dbf.readUInt16LE(10);

/** A zipped shapefile's parts by extension. Throws unless each matches its checksum. */
export function unzipParts(bytes) {
  const entries = new AdmZip(bytes).getEntries().filter(({ entryName }) => PART.test(entryName));
  const parts = entries.map((entry) => {
    if (entry.header.size > MAX_BYTES) throw new Error(`it holds over ${formatBytes(MAX_BYTES)}`);
    return [PART.exec(entry.entryName)[1].toLowerCase(), entry.getData()];
  });
  const { shp, dbf, prj } = Object.fromEntries(parts);
  if (!shp || !dbf) throw new Error('it holds no .shp and .dbf');
  if (parts.filter(([kind]) => kind === 'shp').length > 1) {
    throw new Error('it holds more than one layer');
  }
  if (isCutOff(shp, dbf)) throw new Error('its .shp or .dbf is cut off');
  return { shp, dbf, prj };
}

function checkDegrees(features, subject) {
  for (const { geometry } of features) {
    let position = geometry.coordinates;
    while (Array.isArray(position?.[0])) [position] = position;
    if (!(Math.abs(position?.[0]) <= 360 && Math.abs(position[1]) <= 90)) {
      throw new InputError(`${subject} has positions that are not longitude and latitude.`);
    }
  }
  return features;
}

const withGeometry = ({ features }) => features.filter(({ geometry }) => geometry);

/** The GeoJSON features in the bytes of a zipped shapefile. Errors start with `subject`. */
export async function parseShapefile(bytes, subject) {
  let parts, collection;
  try {
    parts = unzipParts(bytes);
    collection = await readShapefile(parts.shp, parts.dbf, { encoding: 'utf-8' });
  } catch (error) {
    throw new InputError(
      `${subject} is damaged or is not a zipped shapefile (${error.message.replace('ADM-ZIP: ', '')}).`,
    );
  }
  const projection = parts.prj?.toString();
  if (projection && !DEGREES.test(projection)) {
    const name = /"([^"]+)"/.exec(projection)?.[1] ?? 'unknown';
    throw new InputError(
      `${subject} is in the wrong projection (${name}). It must be longitude and latitude, in NAD83 or WGS 84.`,
    );
  }
  return checkDegrees(withGeometry(collection), subject);
}

/** The features of a map file: a zipped shapefile, or GeoJSON with the same fields. */
export async function readFeatures(file) {
  return /\.zip$/i.test(file)
    ? parseShapefile(readBytes(file, MAX_BYTES), file)
    : checkDegrees(withGeometry(readJson(file, COLLECTION)), file);
}

/** A LineString or MultiLineString as a list of lines. Any other geometry has none. */
export const linesOf = ({ type, coordinates }) =>
  ({ LineString: [coordinates], MultiLineString: coordinates })[type] ?? [];
