import fc from 'fast-check';
import { pastedPosition, pastedReference } from '../../src/domain/search/pasted.js';
import { typedWords } from '../../src/domain/search/typedText.js';
import { searchPlaces } from '../../src/services/register/search/searchPlaces.js';
import { topicPlaces } from '../../src/services/register/search/topics.js';
import { openSampleRegister } from '../support/registers.js';

const register = openSampleRegister();
const numbersOf = ({ places }) => places.map(({ refNumber }) => refNumber).sort();

describe('a topic', () => {
  test.each([
    ['bridges', 'Bridges', ['66000523', '66000946']],
    ['bridges in missouri', 'Bridges in Missouri', ['66000946']],
    ['st louis bridges', 'Bridges in St. Louis, Missouri', ['66000946']],
    ['churches suffolk county ma', 'Churches in Suffolk County, Massachusetts', ['70000733']],
    ['train stations nyc', 'Railroad stations in New York City', ['75001206']],
    ['frank lloyd wright', 'Places by Frank Lloyd Wright', ['66000316', '74001781']],
    ['art deco buildings in new york', 'Art Deco places in New York', ['82001192']],
  ])('"%s" gives its whole set', (text, title, refNumbers) => {
    const topic = topicPlaces(register, text);
    expect(topic.title).toBe(title);
    expect(numbersOf(topic)).toEqual(refNumbers);
    expect(numbersOf(searchPlaces(register, text))).toEqual(expect.arrayContaining(refNumbers));
  });

  test.each(['hull house', 'bridges in alaska', 'castles in spain', ''])('"%s" is none', (text) =>
    expect(topicPlaces(register, text)).toBeNull(),
  );

  test('follows the filters', () => {
    const filters = { hiddenIds: ['66000523'] };
    expect(numbersOf(topicPlaces(register, 'bridges', { filters }))).toEqual(['66000946']);
    expect(searchPlaces(register, 'bridges', { filters }).topic.count).toBe(1);
  });

  test('is found through a slip, which is reported', () => {
    expect(searchPlaces(register, 'bridges in misouri')).toMatchObject({
      topic: { title: 'Bridges in Missouri' },
      respelled: 'bridges in missouri',
    });
  });

  test('"near me" puts the nearest first', () => {
    const found = searchPlaces(register, 'bridges near me', { position: { lat: 38, lon: -90 } });
    expect(found.places.map(({ name }) => name)).toEqual(['Eads Bridge', 'Brooklyn Bridge']);
  });
});

test.each([
  ['boston', ['town Boston']],
  ['Saint Louis, MO', ['town St. Louis']],
  ['philly', ['town Philadelphia']],
  ['bostn', ['town Boston']],
  ['new york', ['state New York', 'town New York']],
  ['CT', ['state Connecticut']],
  ['orleans parish', ['county Orleans Parish']],
  ['boston, texas', []],
  ['trinity church boston', []],
])('"%s" names the regions %j', (text, expected) => {
  const { regions } = searchPlaces(register, text);
  expect(regions.map(({ kind, title }) => `${kind} ${title}`)).toEqual(expected);
});

describe('pasted text', () => {
  test.each([
    '40.6892, -74.0445',
    '(40.6892 −74.0445)',
    '40.6892° N, 74.0445° W',
    '40°41\'21.1"N 74°02\'40.2"W',
    'geo:40.6892,-74.0445?z=17',
    'geo:0,0?q=40.6892,-74.0445(Statue)',
    'https://www.google.com/maps/@40.6892,-74.0445,17z',
  ])('%s is a position', (text) => {
    expect(pastedPosition(text)).toEqual({
      lat: expect.closeTo(40.6892, 4),
      lon: expect.closeTo(-74.0445, 4),
    });
  });

  test.each(['40, 74', '95.1, 20.2', '350 5th', 'geo:0,0?q=hull+house', '10 N 20 W Street'])(
    '%s is no position',
    (text) => expect(pastedPosition(text)).toBeNull(),
  );

  test('any position survives being written out and pasted', () => {
    const degrees = (most) => fc.integer({ min: -most * 1e5, max: most * 1e5 });
    fc.assert(
      fc.property(degrees(90), degrees(180), (...pair) => {
        const [lat, lon] = pair.map((each) => each / 1e5);
        expect(pastedPosition(`${lat.toFixed(5)}, ${lon.toFixed(5)}`)).toEqual({ lat, lon });
      }),
      { seed: 14 },
    );
  });

  test.each([
    ['https://npgallery.nps.gov/AssetDetail/NRIS/66000523', '66000523'],
    ['npgallery.nps.gov/pdfhost/docs/NHLS/Text/66000523.pdf', '66000523'],
    ['NRHP ref. no. 66000523', '66000523'],
    ['https://npgallery.nps.gov/GetAsset/12345678-aaaa-bbbb-cccc-123456789012', null],
  ])('%s has the reference number %s', (text, figures) =>
    expect(pastedReference(text)).toBe(figures),
  );

  test.each([
    '1 Main St, Suite 200, Troy, NY 12180, USA',
    '1 Main St #4, Troy, NY 12180-1234',
    '1 Main St, 3rd Floor, Troy, NY, United States',
    '1 main st apt b troy ny 12180',
  ])('%s is read as the register gives addresses', (text) =>
    expect(typedWords(text)).toEqual(['1', 'main', 'st', 'troy', 'ny']),
  );

  test('Florida is not taken for a floor', () => {
    expect(typedWords('1 Main St, Miami, FL 331').at(-1)).toBe('fl');
  });
});
