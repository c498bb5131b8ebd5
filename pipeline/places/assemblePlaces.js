import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { decodeHTML } from 'entities';
import { STATE_NAMES } from '../../src/data/states.js';

const STATE_CODES = {
  ...Object.fromEntries(
    Object.entries(STATE_NAMES).map(([code, name]) => [name.toUpperCase(), code]),
  ),
  'N. MARIANA ISLANDS': 'MP',
  'VIRGIN ISLANDS': 'VI',
  'U.S. MINOR ISLANDS': 'UM',
};

const showName = (name) =>
  name
    .replace(/ \(Additional Documentation\)/, '')
    .replace(/^(.*), The$/, 'The $1')
    .replace(/^([^,]+), ([^,]+), ([^,]+)$/, '$2 $1 $3')
    .replaceAll('--', '–');

/** Reads a source folder into places in rank order. */
export async function assemblePlaces(sourceDir) {
  const read = (name) => readFileSync(join(sourceDir, name), 'utf8');
  const rows = (name) =>
    parse(read(name), { columns: (names) => names.map((each) => each.trim()) });
  const layer = (name) =>
    new Map(JSON.parse(read(name)).features.map((each) => [each.properties.NRIS_Refnum, each]));
  const [points, polygons] = [layer('points.geojson'), layer('polygons.geojson')];
  const details = new Map(rows('details.csv').map((row) => [row['Ref#'], row]));
  const isWithheld = (row) =>
    row['Restricted Address'] === 'TRUE' || /restrict/i.test(row['Street & Number']);
  const sheet = rows('listed.csv');

  const places = sheet
    .filter((row) => row.Status === 'Listed' && STATE_CODES[row.State] && !isWithheld(row))
    .map((row) => {
      const id = row['Ref#'];
      const listedName = decodeHTML(row['Property Name']);
      const name = showName(listedName);
      const outline = polygons.get(id)?.geometry;
      const [lon, lat] = points.get(id)?.geometry.coordinates ?? outline?.coordinates.flat(3) ?? [];
      const isDistrict = row['Category of Property'] === 'DISTRICT';
      const detail = details.get(id);
      return {
        id,
        name,
        listedName: name === listedName ? null : listedName,
        otherNames:
          decodeHTML(row['Other Names'])
            .split(/\s*;\s*/)
            .join('; ') || null,
        kind: row['Category of Property'].toLowerCase(),
        isDistrict,
        state: STATE_NAMES[STATE_CODES[row.State]],
        stateCode: STATE_CODES[row.State],
        county: row.County || null,
        city: row.City.replace(/ (vicinity|\(Independent City\))$/i, ''),
        isVicinity: /vicinity$/i.test(row.City),
        address: decodeHTML(row['Street & Number']) || null,
        lat: lat ?? null,
        lon: lon ?? null,
        listedDate: row['Listed Date'] || null,
        isLandmark: Boolean(row['NHL Designated Date']),
        landmarkDate: row['NHL Designated Date'] || null,
        architect: detail?.['Architects/Builders'] || null,
        style: detail?.['Architectural Styles'] || null,
        yearBuilt: Number(detail?.['Year Built']) || null,
        significance: row['Area of Significance'] || null,
        nominationUrl: row['External Link'] || null,
        detailsUrl: detail?.['Source URL'] ?? null,
        detailsFields: detail ? 'architect; style; yearBuilt' : null,
        boundary: (isDistrict && outline) || null,
      };
    })
    .sort((a, b) => b.isLandmark - a.isLandmark || a.name.length - b.name.length)
    .map((place, index) => ({ ...place, rank: index + 1 }));

  return {
    places,
    snapshot: JSON.parse(read('snapshot.json')),
    leftOut: { withheld: sheet.filter(isWithheld).length },
  };
}
