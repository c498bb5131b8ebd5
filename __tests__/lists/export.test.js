import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { placesFile } from '../../src/domain/lists/exportFormats.js';

const MILL = {
  ...{ refNumber: '00000123', name: 'Old Mill', kind: 'building', isLandmark: true },
  ...{ address: '1 River St.', city: 'Troy', state: 'New York', listedDate: '1970-01-02' },
  ...{ lat: 42.73, lon: -73.69 },
};
const UNPINNED = { ...MILL, name: 'Lost Wreck', lat: null, lon: null };
const GONE = { refNumber: '00000124', name: 'Burnt Barn', locality: 'Troy, New York' };

const readGpx = (text) =>
  new XMLParser({
    ignoreAttributes: false,
    parseTagValue: false,
    trimValues: false,
    isArray: (tag) => tag === 'wpt',
  }).parse(text).gpx;
const readCsv = (text) => parse(text, { bom: true, columns: true });

const awkward = fc
  .array(fc.constantFrom(...'<>&"\',;=+-@ é🏰a1', ']]>', '&amp;', '<!--', '</name>'), {
    minLength: 1,
  })
  .map((pieces) => pieces.join(''));

test('GPX has a waypoint for each place with a pin, in order', () => {
  const file = placesFile('gpx', 'Día in Troy/NY', [MILL, UNPINNED, GONE, { ...MILL, lat: 1e-7 }]);
  expect(file.name).toBe('dia-in-troy-ny.gpx');
  expect(readGpx(file.text).wpt).toMatchObject([
    {
      '@_lat': '42.730000',
      '@_lon': '-73.690000',
      name: 'Old Mill',
      desc: '1 River St., Troy, New York',
    },
    { '@_lat': '0.000000' },
  ]);
});

test('CSV has every place, with coordinates as numbers where there are any', () => {
  expect(readCsv(placesFile('csv', 'Troy', [MILL, UNPINNED, GONE]).text)).toMatchObject([
    { Name: 'Old Mill', Longitude: '-73.69', 'Reference number': '00000123' },
    { Name: 'Lost Wreck', Latitude: '', Address: '1 River St.' },
    { Name: 'Burnt Barn', Locality: 'Troy, New York', 'National Historic Landmark': '' },
  ]);
});

test('any name comes back from GPX as it was', () => {
  fc.assert(
    fc.property(awkward, (name) => {
      const { text } = placesFile('gpx', name, [{ ...MILL, name }]);
      expect(XMLValidator.validate(text)).toBe(true);
      expect(readGpx(text)).toMatchObject({ metadata: { name }, wpt: [{ name }] });
    }),
    { seed: 18 },
  );
});

test('GPX holds no character that XML forbids', () => {
  const { text } = placesFile('gpx', 'Troy', [{ ...MILL, name: 'Old\x0bMill\ud83c\uffff🏰' }]);
  expect(readGpx(text).wpt[0].name).toBe('Old Mill 🏰');
});

test('any name comes back from CSV as text, never as a formula', () => {
  fc.assert(
    fc.property(awkward, fc.constantFrom('', '\nsecond line'), (start, end) => {
      const name = start + end;
      const [{ Name }] = readCsv(placesFile('csv', 'Troy', [{ ...MILL, name }]).text);
      expect(Name.trim()).not.toMatch(/^[=+\-@]/);
      expect([name, `'${name}`]).toContain(Name);
    }),
    { seed: 18 },
  );
});

test('a title with no plain letters still names a file', () => {
  expect(placesFile('csv', '../🏰', []).name).toBe('places.csv');
});
