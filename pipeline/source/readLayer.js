import { z } from 'zod';
import { InputError } from '../InputError.js';
import { toLink, toRefNumber, toText } from './cells.js';
import { readJson } from './readFile.js';

// Coordinates are checked where they are used: one bad shape costs its outline, not the build.
export const LAYER = z.object({
  features: z.array(
    z.object({
      properties: z.custom((value) => value === null || typeof value === 'object').optional(),
      geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
    }),
  ),
  exceededTransferLimit: z.literal(false, 'this is one page of a longer layer').optional(),
});

function toRecord({ properties, geometry }, file) {
  const fields = new Map(
    Object.entries(properties ?? {}).map(([name, value]) => [name.trim().toLowerCase(), value]),
  );
  const text = (name) => toText(fields.get(name));
  // Some recent features have blank attributes, so nothing can be joined to them.
  if (!/\d/.test(text('nris_refnum'))) return [];
  try {
    return {
      id: toRefNumber(fields.get('nris_refnum')),
      name: text('resname'),
      address: text('address'),
      city: text('city'),
      category: text('restype').toLowerCase(),
      link: toLink(fields.get('nara_url')),
      isLandmark: /^x$/i.test(text('is_nhl')),
      isVicinity: /^(?:true|x)$/i.test(text('vicinity')),
      geometry,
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
  return records;
}
