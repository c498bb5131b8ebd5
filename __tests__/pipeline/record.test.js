// Holds every built place against its source rows, read here without the pipeline's own code.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { decodeHTML } from 'entities';
import { groupBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { SAMPLE_SOURCE, sharedPath } from '../../scripts/lib/paths.js';
import { summaryOf } from '../../src/services/register/placeSummary.js';
import { foldText } from '../../src/utils/fold.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';

const wordsOf = (text) =>
  foldText(decodeHTML(text ?? '').replace(/<\/?\w+>|\[\d+\]/g, ''))
    .split(' ')
    .filter(Boolean);
const itemsIn = (cell) =>
  decodeHTML(cell ?? '')
    .split(';')
    .filter((item) => item.trim());
const letters = (text) => wordsOf(text).join('');
/** Whether `shown` holds every word of `given`, but for those in `mayGo`. */
function keepsWords(shown, given, mayGo = '') {
  if (!given || shown === given) return true;
  const kept = `${letters(shown)} ${mayGo}`;
  return wordsOf(given).every((word) => kept.includes(word));
}
const townLetters = (town) =>
  letters(town.replace(/\b(?:Saint|Ste?|Mount|Mt|Fort|Ft|City|Village|Borough|The|of)\b/gi, ''));
const beforeReferences = (cell) => cell.replace(/\bsee\b.*/i, '');

const ARTICLE_MARKUP =
  /\((?:[^()]*[ˈˌː]|pronounced|http|listen)[^)]*\)|\(\w+-[A-Z]+-\w+\)| \/\S+\/| \/ [\d.]+°N[^;]+;[-−\d., (]+|\[[^\]]*\]| :(?:Part )?\d[\d, -]*/g;
const STYLES_RENAMED = { 'Classical Revival': 'Neoclassical' };

/** Each field's rule, as `(place, its row of each file) => whether nothing was lost`. */
const RULES = {
  name: ({ name }, { row }) =>
    keepsWords(name, row['Property Name'], 'additional updated documentation and iii'),
  listedName: ({ name, listedName }, { row }) =>
    /documentation/i.test(row['Property Name']) ||
    letters(listedName ?? name) === letters(row['Property Name']),
  otherNames: ({ otherNames }, { row, withheldNames }) =>
    itemsIn(beforeReferences(row['Other Names'])).every(
      (item) =>
        keepsWords(otherNames, item) ||
        /\d{8}/.test(item) ||
        withheldNames.has(wordsOf(item).sort().join()),
    ),
  kind: ({ kind, isDistrict }, { row }) => {
    const category = row['Category of Property'].toLowerCase();
    const isKind = [category, 'ship', 'battlefield'].includes(kind);
    return !category || (isKind && Boolean(isDistrict) === (category === 'district'));
  },
  state: ({ state }, { row }) => keepsWords(state, row.State, 'n'),
  county: ({ county }, { row }) => keepsWords(county, row.County, 'county saint st'),
  // Spellings of a town are merged, and a cell that names several or none is left blank.
  city: ({ city }, { row: { 'City ': cell } }) =>
    city
      ? townLetters(cell).includes(townLetters(city)) ||
        distance(townLetters(cell), townLetters(city)) <= 2
      : /^$|[,;/&(]| and |^(?:multiple|various|unspecified|unknown|not |n\/a|vicinity)/i.test(cell),
  address: ({ address, gap }, { row }) =>
    gap === 'concealed' ||
    /unknown|^not applicable$|^n\/a$/i.test(row['Street & Number']) ||
    keepsWords(address, beforeReferences(row['Street & Number'])),
  listedDate: ({ listedDate }, { row }) => (listedDate ?? '') === row['Listed Date'],
  landmark: ({ landmarkDate, isLandmark }, { row }) =>
    (landmarkDate ?? '') === row['NHL Designated Date'] &&
    Boolean(isLandmark) === Boolean(landmarkDate),
  significance: ({ significance }, { row }) =>
    keepsWords(significance, row['Area of Significance'].replace(/OTHER-ETHNIC/, ''), 'ethnic') &&
    Boolean(significance) === Boolean(row['Area of Significance']),
  acreage: ({ acreage }, { row }) => (acreage ?? 0) === Number(row['Acreage of Property'] ?? 0),
  parkName: ({ parkName }, { row }) => letters(parkName) === letters(row['Park Name']),
  nominationUrl: ({ nominationUrl }, { row }) => (nominationUrl ?? '') === row['External Link'],
  architect: ({ architect }, { detail }) => keepsWords(architect, detail?.['Architects/Builders']),
  style: ({ style }, { detail }) =>
    itemsIn(detail?.['Architectural Styles']).every((item) =>
      keepsWords(style, STYLES_RENAMED[item.trim()] ?? item),
    ),
  yearBuilt: ({ yearBuilt }, { detail }) =>
    String(yearBuilt ?? '') === (detail?.['Year Built'] ?? ''),
  detailsUrl: ({ detailsUrl }, { detail }) =>
    decodeURI(detailsUrl ?? '') === decodeURI(detail?.['Source URL'] ?? '').split('__')[0],
  summary: ({ summary, gap }, { written }) =>
    gap === 'concealed' ||
    (keepsWords(summary?.text, written?.Summary.replace(ARTICLE_MARKUP, '')) &&
      decodeURI(summary?.url ?? '') === decodeURI(written?.['Source URL'] ?? '')),
  // A mistyped point gives way to the place's outline, or to a stated gap.
  pin: ({ lat, lon, gap }, { point, polygon }) => {
    if (lat === null) return Boolean(gap) && (gap !== 'noPosition' || !point);
    if (!point || String([lon, lat]) === String(point)) return true;
    return Boolean(polygon) && Math.hypot(lon - point[0], lat - point[1]) > 0.05;
  },
  boundary: ({ isDistrict, boundary, gap }, { polygon }) =>
    !isDistrict || !polygon || Boolean(boundary || gap),
};

/** The numbers of the places that break each rule. */
function findLosses(dir, register) {
  const read = (name) => readFileSync(join(dir, name), 'utf8');
  const table = (name) => groupBy(parse(read(name), { columns: true }), (row) => row['Ref#']);
  const [rows, details, summaries] = ['listed.csv', 'details.csv', 'summaries.csv'].map(table);
  const [points, polygons] = ['points.geojson', 'polygons.geojson'].map((name) =>
    groupBy(JSON.parse(read(name)).features, ({ properties }) => properties.NRIS_Refnum),
  );
  const withheld = Object.values(rows)
    .flat()
    .filter((row) => row['Restricted Address'] === 'TRUE');
  const withheldNames = new Set(withheld.map((row) => wordsOf(row['Property Name']).sort().join()));

  const losses = {};
  for (const place of register.all('SELECT * FROM Place ORDER BY id')) {
    const { id } = place;
    place.summary = summaryOf(register, id);
    const source = {
      row: rows[id].find(({ Status }) => Status === 'Listed'),
      detail: place.gap === 'concealed' ? undefined : details[id]?.[0],
      written: summaries[id]?.[0],
      point: points[id]?.[0].geometry?.coordinates,
      polygon: polygons[id]?.[0].geometry,
      withheldNames,
    };
    for (const [field, isKept] of Object.entries(RULES)) {
      if (!isKept(place, source)) (losses[field] ??= []).push(id);
    }
  }
  return losses;
}

test('the sample loses nothing', () => {
  expect(findLosses(SAMPLE_SOURCE, openSampleRegister())).toEqual({});
});

describeWithSharedData('real data', () => {
  test('loses only articles that name a withheld site or are about something else', () => {
    const revealing =
      '66000502 66000566 73001698 74000985 74000986 74000987 88002662 95000582 99000207 99000974';
    const stray = '00001533 68000049 82005034 84001307 85002439 87001200';
    expect(findLosses(sharedPath('register'), openRealRegister())).toEqual({
      summary: `${revealing} ${stray}`.split(' ').sort(),
      architect: ['88002662'],
      yearBuilt: ['84001307', '88002662'],
      detailsUrl: ['84001307', '88002662'],
    });
  });

  test('keeps every area of significance', () => {
    const register = openRealRegister();
    expect(register.get('SELECT count(significance) AS count FROM Place').count).toBe(6450);
    expect(register.get("SELECT significance FROM Place WHERE id = '66000316'")).toEqual({
      significance: 'Architecture',
    });
  });
});
