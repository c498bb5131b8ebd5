import XMLBuilder from 'fast-xml-builder';
import Papa from 'papaparse';
import { KINDS } from '../../data/kinds.js';
import { foldText } from '../../utils/fold.js';
import { localityOf } from '../place/placeText.js';
import { recordPageUrl } from '../place/recordLinks.js';
import { hasPin } from './walkingOrder.js';

const LONGEST_FILE_NAME = 60;

// XML cannot hold these at all, not even escaped. With the u flag, only half an emoji matches.
const NOT_IN_XML = /[\0-\x1f\ud800-\udfff\ufffe\uffff]+/gu;
const asXmlText = (_, value) => String(value).replace(NOT_IN_XML, ' ');

// GPX takes no exponent, and no longitude of exactly 180.
const asDegrees = (degrees) => (degrees === 180 ? -180 : degrees).toFixed(6);

const whereIs = (place) => place.locality ?? localityOf(place);

const toWaypoint = (place) => ({
  '@_lat': asDegrees(place.lat),
  '@_lon': asDegrees(place.lon),
  name: place.name,
  desc: [place.address, whereIs(place)].filter(Boolean).join(', '),
  link: { '@_href': recordPageUrl(place), text: `National Register ${place.refNumber}` },
  type: KINDS[place.kind].label,
});

/** GPX 1.1, with one waypoint for each place that has a pin. */
function toGpx(title, places) {
  const options = { ignoreAttributes: false, format: true, tagValueProcessor: asXmlText };
  return new XMLBuilder(options).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Historic Places Atlas',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name: title },
      wpt: places.filter(hasPin).map(toWaypoint),
    },
  });
}

const COLUMNS = {
  Name: ({ name }) => name,
  Address: ({ address }) => address,
  Locality: whereIs,
  Latitude: ({ lat }) => lat,
  Longitude: ({ lon }) => lon,
  Kind: ({ kind }) => KINDS[kind]?.label,
  'National Historic Landmark': ({ kind, isLandmark }) => kind && (isLandmark ? 'Yes' : 'No'),
  Listed: ({ listedDate }) => listedDate,
  'Reference number': ({ refNumber }) => refNumber,
  Record: (place) => place.kind && recordPageUrl(place),
};

// Papa's own pattern lets a formula through if it holds a line break or follows a space.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** Every place, with or without a pin. The byte order mark tells Excel that this is UTF-8. */
function toCsv(_title, places) {
  const data = places.map((place) => Object.values(COLUMNS).map((cellOf) => cellOf(place)));
  const table = Papa.unparse([Object.keys(COLUMNS), ...data], { escapeFormulae: FORMULA });
  return `\ufeff${table}\r\n`;
}

const FORMATS = {
  gpx: { write: toGpx, mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  csv: { write: toCsv, mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** A file to share. A place that has left the register is `{ refNumber, name, locality }`. */
export function placesFile(format, title, places) {
  const { write, ...type } = FORMATS[format];
  const words = foldText(title).match(/[a-z0-9]+/g) ?? ['places'];
  const name = `${words.join('-').slice(0, LONGEST_FILE_NAME)}.${format}`;
  return { name, text: write(title, places), ...type };
}
