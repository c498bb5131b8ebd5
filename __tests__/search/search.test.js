import fc from 'fast-check';
import { InputError } from '../../pipeline/InputError.js';
import { answerNearest, answerSearch } from '../../pipeline/search/answerSearch.js';
import { departuresOf, explainMatch } from '../../src/domain/search/explain.js';
import { searchPlaces } from '../../src/services/register/search/searchPlaces.js';
import { openSampleRegister } from '../support/registers.js';

const register = openSampleRegister();
const numbersFor = (text, options) =>
  searchPlaces(register, text, options).places.map(({ refNumber }) => refNumber);

const EMPIRE_STATE = '82001192';
const EMPIRE_STATE_SPOKANE = '77001361';

test.each([
  ['the start of a name', 'BROOKLYN BR', '66000523'],
  ['the listed order', 'twain, mark', '66000884'],
  ['words in any order', 'house twain mark', '66000884'],
  ['no article', 'alamo', '66000808'],
  ['a town after the name', 'trinity church in newport', '68000004'],
  ['a town before the name', 'newport trinity church', '68000004'],
  ['a state code', 'flatiron building tx', '71000964'],
  ['an address with its town', '141 spring street newport', '68000004'],
  ['a compass point', '800 south halsted', '66000315'],
  ['an ordinal in figures', '350 5th av', EMPIRE_STATE],
  ['an ordinal in words', '89 east forty-second street', '75001206'],
  ['a half-typed abbreviated word', '709 chestnut stre', '68000054'],
  ['Saint, with no possessive', 'saint patrick cathedral', '76001250'],
  ['no ʻokina', 'iolani', '66000293'],
  ['no accent', 'plaza de espana', '74002302'],
  ['"and" for "&"', 'denver and rio grande', '73000462'],
  ['initials run together', 'constitution uss', '66000789'],
  ['a split name', 'falling water', '74001781'],
  ['a split word', 'building wain wright', '68000054'],
  ['joined words', 'house marktwain', '66000884'],
  ['another name', 'old ironsides', '66000789'],
  ['a reference number', '#66000523', '66000523'],
  ['a nine-figure reference number', '100005739', '100005739'],
  ['a slip', 'fanueil hall', '66000368'],
  ['a slip that makes a real word', 'hall house', '66000315'],
  ['two slips in a word', 'fanual hall', '66000368'],
  ['a slip in a half-typed word', 'brooklyn brdig', '66000523'],
  ['its county', 'trinity church, suffolk county', '70000733'],
  ['a half-typed "county"', 'trinity newport cou', '68000004'],
  ['"in" before its state', 'flatiron in texas', '71000964'],
  ['a word that the listing lacks', 'hoover dam tour tickets', '81000382'],
  ['many words that visitors add', 'twain mansion christmas evening tour', '66000884'],
  ['a remark before a long name', 'vanderbilt concourse grand central terminal', '75001206'],
  ['a synonym', 'grand central station', '75001206'],
  ['a pasted address', '350 Fifth Avenue, Suite 3300, New York, NY 10118, USA', EMPIRE_STATE],
  ['a town’s nickname', 'flatiron nyc', '79001603'],
  ['a better-known town nearby', 'mount vernon washington', '66000833'],
  ['"near me" after its name', 'faneuil hall near me', '66000368'],
  [
    'a map’s card',
    'Hull House 4.7 (3,412) 12 Other St, Chicago, IL 60607 (312) 555-0100',
    '66000315',
  ],
  ['its street, where it has no house number', '12 Dock Square, Boston, MA 02109', '66000368'],
  ['a link to its article', 'https://en.wikipedia.org/wiki/St._Patrick%27s_Cathedral', '76001250'],
  ['its architect', 'robie frank lloyd wright', '66000316'],
  ['a link to NPGallery', 'https://npgallery.nps.gov/NRHP/GetAsset/NRHP/66000523_text', '66000523'],
  ['query syntax', '"hull" (house*', '66000315'],
])('finds a place by %s', (_, text, refNumber) => {
  expect(numbersFor(text)[0]).toBe(refNumber);
});

test.each([
  '',
  'b',
  '&',
  '"(-',
  'eiffel tower',
  '351 fifth avenue',
  'trinity suffolk',
  'fanual',
  '66000524 x',
  '東京 bridge',
])('finds nothing for %j', (text) => expect(numbersFor(text)).toEqual([]));

test('landmarks come first, unless a position makes it a matter of distance', () => {
  expect(numbersFor('empire state')).toEqual([EMPIRE_STATE, EMPIRE_STATE_SPOKANE]);
  expect(numbersFor('empire state', { position: { lat: 47.7, lon: -117.4 } })).toEqual([
    EMPIRE_STATE_SPOKANE,
    EMPIRE_STATE,
  ]);
});

test('a name comes before a nearer address', () => {
  const atTheAddress = { lat: 38.63, lon: -90.19 };
  const numbers = numbersFor('memorial', { position: atTheAddress });
  expect(numbers.indexOf('66000030')).toBeGreaterThanOrEqual(0);
  expect(numbers.indexOf('87001423')).toBeGreaterThan(numbers.indexOf('66000030'));
});

test('filters narrow the results, and say when they alone empty them', () => {
  expect(numbersFor('empire', { filters: { style: 'Art Deco' } })).toEqual([EMPIRE_STATE]);
  expect(searchPlaces(register, 'empire', { filters: { kind: 'ship' } })).toMatchObject({
    places: [],
    isHiddenByFilters: true,
  });
});

test.each([
  ['hoover dam tour', { isClose: true, setAside: ['tour'], corrected: null }],
  ['fanueil hall tour', { isClose: true, setAside: ['tour'], corrected: 'faneuil hall tour' }],
  ['grand central station', { isClose: false, setAside: [] }],
])('"%s" says how its results depart from it', (text, departures) => {
  expect(departuresOf(searchPlaces(register, text))).toMatchObject(departures);
});

test('a name that the filters hide does not give way to a close match', () => {
  const filters = { hiddenIds: ['66000523'] };
  expect(searchPlaces(register, 'brooklyn bridge', { filters })).toMatchObject({
    places: [],
    isHiddenByFilters: true,
  });
});

test('only a corrected search says what was searched for', () => {
  expect(departuresOf(searchPlaces(register, 'Fanueil Hall')).corrected).toBe('faneuil hall');
  expect(departuresOf(searchPlaces(register, 'Faneuil Hall')).corrected).toBeNull();
});

test.each([
  ['mt vern', 'name', ['Mount Vernon']],
  ['falling water', 'name', ['Fallingwater']],
  ['350 5th', 'address', ['350 Fifth']],
  ['boulder dam', 'otherName', ['Boulder Dam']],
])('"%s" is highlighted in the %s', (text, field, words) => {
  const { places, query } = searchPlaces(register, text);
  const pieces = explainMatch(places[0], query)[field];
  expect(pieces.filter(({ isMatch }) => isMatch).map((piece) => piece.text)).toEqual(words);
});

test('a typed word that the name has whole does not also highlight a piece of itself', () => {
  const { places, query } = searchPlaces(register, 'brooklyn bridge');
  const { name } = explainMatch({ ...places[0], name: 'Brook Road Brooklyn Bridge' }, query);
  expect(name).toEqual([
    { text: 'Brook Road ', isMatch: false },
    { text: 'Brooklyn Bridge', isMatch: true },
  ]);
});

test('no text makes search throw', () => {
  const awkward = fc.constantFrom(
    ...'" \' * ^ : ( ) - + & . AND OR NOT NEAR the and an st n u s 5th 1 no2 house hous constructor churches in near me nyc county'.split(
      ' ',
    ),
  );
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.array(awkward, { maxLength: 8 }).map((words) => words.join(' ')),
    fc.array(awkward, { size: 'max', maxLength: 150 }).map((words) => words.join(' ')),
  );
  const positions = fc.constantFrom(null, { lat: 40, lon: -74 });
  fc.assert(
    fc.property(texts, positions, (text, position) => {
      const found = searchPlaces(register, text, { position });
      departuresOf(found);
      for (const place of found.places) {
        const { name } = explainMatch(place, found.query);
        expect(name.map((piece) => piece.text).join('')).toBe(place.name);
      }
    }),
    { numRuns: 1500, seed: 14 },
  );
});

test('a 10,000-character paste is answered without reading the register', () => {
  expect(searchPlaces(null, 'hull house '.repeat(910)).places).toEqual([]);
});

test('the command line gives reference numbers, and explains bad arguments', () => {
  expect(answerSearch(register, { search: 'hull house' })).toEqual({ refNumbers: ['66000315'] });
  expect(answerNearest(register, { nearest: [47.66, -117.42] }).refNumbers[0]).toBe(
    EMPIRE_STATE_SPOKANE,
  );
  expect(() => answerSearch(register, { search: 5 })).toThrow(InputError);
  expect(() => answerSearch(register, { search: 'hull', near: [-117, 47] })).toThrow(/"near" must/);
  expect(() => answerNearest(register, { nearest: 'here' })).toThrow(/"nearest" must/);
});
