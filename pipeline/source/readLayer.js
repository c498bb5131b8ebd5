import { z } from 'zod';
import { memoize } from '../collections.js';
import { isCorner } from '../geometry/corners.js';
import { InputError } from '../InputError.js';
import { saysYes, toLink, toRefNumber, toText } from './cells.js';
import { readJson } from './readFile.js';

// Coordinates are checked where they are used: one bad shape costs its outline, not the build.
const LAYER = z.object({
  features: z.array(
    z.object({
      properties: z.custom((value) => value === null || typeof value === 'object').optional(),
      geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
    }),
  ),
  exceededTransferLimit: z.literal(false, 'this is one page of a longer layer').optional(),
});

/** Some converters write coordinates as text. */
function toNumbers(value) {
  if (Array.isArray(value)) return value.map(toNumbers);
  return typeof value === 'string' && value.trim() ? Number(value) : value;
}

const firstCorner = (value) => (Array.isArray(value?.[0]) ? firstCorner(value[0]) : value);

/** One bad shape is dropped, but a layer with no good one was saved in another projection. */
function isProjected(records) {
  const corners = records.map(({ geometry }) => firstCorner(geometry?.coordinates));
  const isOffGlobe = (corner) => Math.abs(corner?.[0]) > 180 || Math.abs(corner?.[1]) > 90;
  return !corners.some(isCorner) && corners.some(isOffGlobe);
}

const fieldName = memoize((name) => name.trim().toLowerCase());

function toRecord({ properties, geometry }, file) {
  const fields = new Map();
  const restrictions = [];
  for (const name in properties) {
    fields.set(fieldName(name), properties[name]);
    if (fieldName(name).startsWith('restrict')) restrictions.push(toText(properties[name]));
  }
  const text = (name) => toText(fields.get(name));
  // Some recent features have blank attributes, so nothing can be joined to them.
  if (!/\d/.test(text('nris_refnum'))) return [];
  try {
    return {
      id: toRefNumber(fields.get('nris_refnum')),
      name: text('resname'),
      state: text('state'),
      county: text('county'),
      isRestricted: restrictions.some(saysYes),
      remarks: [text('constrant'), ...restrictions],
      address: text('address'),
      city: text('city'),
      category: text('restype').toLowerCase(),
      link: toLink(fields.get('nara_url')),
      isLandmark: /^x$/i.test(text('is_nhl')),
      isVicinity: /^(?:true|x)$/i.test(text('vicinity')),
      geometry: geometry && { type: geometry.type, coordinates: toNumbers(geometry.coordinates) },
    };
  } catch (error) {
    throw new InputError(`${file}: ${error.message}.`);
  }
}

/** A map layer's features as flat records. */
export function readLayer(file) {
  const { features } = readJson(file, LAYER);
  const records = features.flatMap((feature) => toRecord(feature, file));
  if (features.length > 0 && records.length === 0) {
    throw new InputError(`${file} has no NRIS_Refnum field.`);
  }
  if (isProjected(records)) {
    throw new InputError(`${file} does not give longitude, then latitude. Export it in WGS 84.`);
  }
  return records;
}
