import AdmZip from 'adm-zip';

const NAD83 = 'GEOGCS["GCS_North_American_1983",DATUM["D_North_American_1983"]]';
const SHAPE_TYPES = { LineString: 3, Polygon: 5 };
const FIELD_BYTES = 40;

const bigEndian = (...numbers) => Buffer.from(Int32Array.from(numbers).buffer).swap32();
const integers = (...numbers) => Buffer.from(Int32Array.from(numbers).buffer);
const doubles = (numbers) => Buffer.from(Float64Array.from(numbers).buffer);

function shapeRecord({ geometry: { type, coordinates } }, index) {
  const parts = type === 'Polygon' ? coordinates : [coordinates];
  const starts = parts.map((_, part) => parts.slice(0, part).flat().length);
  const content = Buffer.concat([
    integers(SHAPE_TYPES[type]),
    doubles([0, 0, 0, 0]),
    integers(parts.length, parts.flat().length, ...starts),
    doubles(parts.flat(2)),
  ]);
  return Buffer.concat([bigEndian(index + 1, content.length / 2), content]);
}

function shapes(features) {
  const records = Buffer.concat(features.map(shapeRecord));
  return Buffer.concat([
    bigEndian(9994, 0, 0, 0, 0, 0, 50 + records.length / 2),
    integers(1000, SHAPE_TYPES[features[0].geometry.type]),
    Buffer.alloc(64),
    records,
  ]);
}

function table(features) {
  const fields = Object.keys(features[0].properties);
  const header = Buffer.alloc(32 * (fields.length + 1) + 1);
  header[0] = 3;
  header.writeUInt32LE(features.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + fields.length * FIELD_BYTES, 10);
  fields.forEach((field, index) => {
    header.write(`${field.padEnd(11, '\0')}C`, 32 * (index + 1));
    header[32 * (index + 1) + 16] = FIELD_BYTES;
  });
  header[header.length - 1] = 0x0d;
  const cell = (value) => (value ?? '').padEnd(FIELD_BYTES);
  const rows = features.map(
    ({ properties }) => ` ${fields.map((name) => cell(properties[name])).join('')}`,
  );
  return Buffer.concat([header, Buffer.from(`${rows.join('')}\x1a`)]);
}

/** The bytes of a zipped shapefile of lines or of polygons, whose outer rings run clockwise. */
export function zipShapefile(features, projection = NAD83) {
  const zip = new AdmZip();
  zip.addFile('layer.shp', shapes(features));
  zip.addFile('layer.dbf', table(features));
  zip.addFile('layer.prj', Buffer.from(projection));
  return zip.toBuffer();
}

export const line = (properties, coordinates) => ({
  properties,
  geometry: { type: 'LineString', coordinates },
});

export const rectangle = (properties, [west, south, east, north]) => ({
  properties,
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [west, north],
        [east, north],
        [east, south],
        [west, south],
      ],
    ],
  },
});

export const KANSAS = rectangle({ NAME: 'Kansas' }, [-102, 37, -94.6, 40]);
export const street = (name, coordinates, MTFCC = 'S1400') =>
  line({ FULLNAME: name, MTFCC }, coordinates);
export const water = (name, bounds, MTFCC = 'H2030') =>
  rectangle({ FULLNAME: name, MTFCC }, bounds);
export const highway = (properties, coordinates) =>
  line(
    {
      class: 'Federal',
      type: 'Primary',
      number: '81',
      state: 'Kansas',
      country: 'United States',
      ...properties,
    },
    coordinates,
  );
