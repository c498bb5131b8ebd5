import { readFileSync } from 'node:fs';
import { readEverydaySearches, sharesOf } from '../../bench/support/everydaySearches.js';
import { seededRandom } from '../../bench/support/measure.js';
import { makeNearbySearches, makeSearches, readPlaces } from '../../bench/support/searches.js';
import { sharedPath } from '../../scripts/lib/paths.js';
import { searchPlaces } from '../../src/services/register/search/searchPlaces.js';
import { tallySearch } from '../../src/services/register/search/tallySearch.js';
import { topicPlaces } from '../../src/services/register/search/topics.js';
import { wholeResults } from '../../src/services/register/search/wholeResults.js';
import { distanceMeters } from '../../src/utils/geo.js';
import { describeWithSharedData, openRealRegister } from '../support/registers.js';

const ELSEWHERE = `tower of london, sydney opera house, machu picchu, colosseum, louvre, kremlin,
  acropolis, angkor wat, mount fuji, brandenburg gate, westminster abbey, edinburgh castle,
  hagia sophia, trevi fountain, winter palace, kensington palace, trafalgar square,
  fort amber, castles in spain, mount kilimanjaro, uffizi gallery`.split(/,\s+/);

describeWithSharedData('search on the real register', () => {
  let register;
  let places;
  beforeAll(() => {
    register = openRealRegister();
    places = readPlaces(register);
  });

  const found = (text, position) => searchPlaces(register, text, { position }).places;
  const placeOf = (refNumber, text, position) =>
    found(text, position).findIndex((place) => place.refNumber === refNumber) + 1 || Infinity;
  const shareWithin = (top, searches) =>
    searches.filter(({ place, text, position }) => placeOf(place.refNumber, text, position) <= top)
      .length / searches.length;

  test('every listed case holds', () => {
    const cases = JSON.parse(readFileSync(sharedPath('search-cases.json'), 'utf8'));
    const holds = ({ query, near, refNumber, withinTop, absent }) => {
      if (absent) return placeOf(absent, query) === Infinity;
      if (!refNumber) return found(query).length === 0;
      return placeOf(refNumber, query, near && { lat: near[0], lon: near[1] }) <= withinTop;
    };
    expect(cases.filter((each) => !holds(each))).toEqual([]);
  });

  test.each([
    ['tuned on', false],
    ['held aside', true],
  ])('everyday searches that were %s find their places', (_, isHeldAside) => {
    const searches = readEverydaySearches().filter((each) => each.isHeldAside === isHeldAside);
    const shares = sharesOf(searches, (text) => found(text).map(({ refNumber }) => refNumber));
    expect(shares.firstFive).toBeGreaterThanOrEqual(0.9);
    expect(shares.first).toBeGreaterThanOrEqual(0.8);
    expect(shares.ofTopics).toBeGreaterThanOrEqual(0.8);
    expect(shares.unlistedEmpty).toBeGreaterThanOrEqual(0.8);
  });

  test('a landmark whose whole name was typed is never below fifth', () => {
    const fromNewOrleans = found('monticello', { lat: 29.95, lon: -90.07 });
    expect(fromNewOrleans[0].isLandmark).toBe(false);
    expect(fromNewOrleans[4].refNumber).toBe('66000826');
  });

  test('the title of a Wikipedia source is a further name', () => {
    expect(found('hearst castle')[0]).toMatchObject({
      name: 'Hearst San Simeon Estate',
      aliases: expect.stringContaining('Hearst Castle'),
    });
  });

  test('a national park is found by its short name and something in it', () => {
    expect(placeOf('66000683', 'independence hall philly')).toBeLessThanOrEqual(5);
  });

  test('a person’s place comes before houses on a street of that name', () => {
    expect(found('mlk birthplace')[0].city).toBe('Atlanta');
  });

  test('an architect’s topic has every place of theirs, past the fiftieth', () => {
    const { count } = register.get(
      "SELECT count(*) AS count FROM Place WHERE architect LIKE '%Frank Lloyd Wright%'",
    );
    expect(count).toBeGreaterThan(50);
    expect(topicPlaces(register, 'frank lloyd wright').places).toHaveLength(count);
  });

  test('a filter’s counts take in the places past the fiftieth', () => {
    const rows = tallySearch(register, 'lighthouses', { filters: {} });
    expect(rows.length).toBeGreaterThanOrEqual(topicPlaces(register, 'lighthouses').places.length);
    expect(rows.length).toBeGreaterThan(50);
  });

  test('searches made from random places find them', () => {
    const searches = makeSearches(places, 100, seededRandom(90210));
    expect(searches.length).toBeGreaterThan(1500);
    expect(shareWithin(5, searches)).toBeGreaterThanOrEqual(0.995);
    expect(shareWithin(1, searches)).toBeGreaterThanOrEqual(0.98);
  });

  test('two words typed a block away put the place first', () => {
    expect(shareWithin(1, makeNearbySearches(places, 300, seededRandom(60614)))).toBeGreaterThan(
      0.9,
    );
  });

  test('places in other countries find nothing', () => {
    expect(ELSEWHERE.filter((text) => found(text).length > 0)).toEqual([]);
  });

  test('a plural with a region finds each place of that kind there', () => {
    const wanted = places.filter(
      ({ name, state }) => state === 'Vermont' && /\bCourthouse\b/.test(name),
    );
    expect(wanted.length).toBeGreaterThan(1);
    expect(found('courthouses in vermont').map(({ refNumber }) => refNumber)).toEqual(
      expect.arrayContaining(wanted.map(({ refNumber }) => refNumber)),
    );
  });

  describe('a topic in a town or county that has namesakes', () => {
    const topicOf = (text, position) => searchPlaces(register, text, { position }).topic;

    test.each([
      ['churches in portland', undefined, 'Portland, Oregon'],
      ['churches in portland', { lat: 43.66, lon: -70.26 }, 'Portland, Maine'],
      ['lighthouses in portland', { lat: 45.52, lon: -122.68 }, 'Portland, Maine'],
      ['lighthouses near salem', undefined, 'Salem, Massachusetts'],
      ['art deco in miami', { lat: 33.45, lon: -111.5 }, 'Miami, Florida'],
      ['portland lighthouses', undefined, 'Portland, Maine'],
      ['bridges in madison county', undefined, 'Madison County, Iowa'],
      ['museums in washington', { lat: 38.9, lon: -77.03 }, 'Washington, District of Columbia'],
      ['theaters in new york', { lat: 40.75, lon: -73.99 }, 'New York'],
    ])('"%s" from %j is in %s', (text, position, where) => {
      expect(topicOf(text, position).title.split(/ (?:in|near) /)[1]).toBe(where);
    });

    test.each([
      ['springfield churches', { lat: 39.8, lon: -89.65 }],
      ['mills in washington county', undefined],
      ['museums in washington', { lat: 38.9, lon: -77.03 }],
      ['theaters in new york', undefined],
      ['churches in richmond', undefined],
    ])('"%s" offers the others, and each opens what it says', (text, near) => {
      const { title, others } = topicOf(text, near);
      expect(others.length).toBeGreaterThan(0);
      for (const other of others) {
        const opened = topicPlaces(register, other.text, { near });
        expect([opened.title, opened.places.length]).toEqual([other.title, other.count]);
        expect(other.title).not.toBe(title);
      }
    });
  });

  test.each(['cape cod', 'new england', 'places in savannah', 'places in cook county'])(
    '"%s" opens as many places as it counts',
    (text) => {
      const { count } = searchPlaces(register, text).topic;
      expect(count).toBeGreaterThan(40);
      expect(topicPlaces(register, text).places).toHaveLength(count);
    },
  );

  test.each(['lighthouses in maine', 'cape cod'])('"%s" is exported past the fiftieth', (text) => {
    const results = searchPlaces(register, text);
    const exported = wholeResults(register, results, {});
    expect(exported.slice(0, 50)).toEqual(results.places);
    expect(exported.length).toBeGreaterThanOrEqual(Math.max(results.topic.count, 51));
  });

  test.each(['hotels in new york city', 'theaters in columbus', 'mills in washington county'])(
    '"%s" leads with places that are there',
    (text) => {
      const numbersOf = (some) => some.map(({ refNumber }) => refNumber);
      expect(numbersOf(topicPlaces(register, text).places)).toEqual(
        expect.arrayContaining(numbersOf(found(text).slice(0, 2))),
      );
    },
  );

  test.each([
    ['forts in texas', /^Fort Davis National/, /Fort Worth|Fort Bend|Bridge$/],
    ['missions in california', /^Mission Dolores/, /(?:Theater|Brewery|Coaster)$/],
  ])('"%s" leaves out what is only named after one', (text, member, stranger) => {
    const names = topicPlaces(register, text).places.map(({ name }) => name);
    expect(names).toContainEqual(expect.stringMatching(member));
    expect(names.filter((name) => stranger.test(name))).toEqual([]);
  });

  test('an area is not offered again as the town that it lies in', () => {
    const { topic } = searchPlaces(register, 'churches in brooklyn');
    expect(topic).toMatchObject({ title: 'Churches in Brooklyn', others: [] });
  });

  test('a city that is its own county is one result', () => {
    expect(searchPlaces(register, 'anchorage ak').regions).toHaveLength(1);
  });

  test('Victorian takes in the styles of that age', () => {
    const styles = topicPlaces(register, 'victorian houses').places.map(({ style }) => style);
    expect(styles).toEqual(expect.arrayContaining(['Queen Anne', 'Second Empire']));
  });

  test('results are ranked before they are cut to 50', () => {
    const position = { lat: 44.05, lon: -123.09 };
    const nearest = places
      .filter(({ name, lat }) => name.startsWith('First ') && lat !== null)
      .sort((a, b) => distanceMeters(position, a) - distanceMeters(position, b))
      .slice(0, 30);
    const numbers = found('first', position).map(({ refNumber }) => refNumber);
    expect(numbers).toHaveLength(50);
    expect(numbers).toEqual(expect.arrayContaining(nearest.map(({ refNumber }) => refNumber)));
  });
});
