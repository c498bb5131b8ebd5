import { NO_FILTERS } from '../../src/data/filters.js';
import { countyName } from '../../src/domain/browse/counties.js';
import { sumCounts } from '../../src/domain/browse/progress.js';
import { sorted } from '../../src/domain/browse/sorting.js';
import { choicesAmong } from '../../src/domain/filters/choices.js';
import { passesFilters } from '../../src/domain/filters/passesFilters.js';
import {
  listCounties,
  listRegionPlaces,
  listStates,
  listTowns,
  tallyRegion,
} from '../../src/services/register/regions.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';

const VISITED = ['66000523', '71000519', '66000368', '66000277', '99999999'];
const FILTER_SETS = [
  NO_FILTERS,
  { ...NO_FILTERS, landmarksOnly: true },
  { ...NO_FILTERS, kind: 'district', hiddenIds: VISITED },
  { ...NO_FILTERS, landmarksOnly: true, kind: 'building', style: 'Georgian' },
  { ...NO_FILTERS, landmarksOnly: true, hiddenIds: VISITED },
];

/** States, towns and counties whose count differs from what the next level holds. */
function miscounted(register, filters) {
  const placesIn = (region) => listRegionPlaces(register, region, filters).length;
  return listStates(register, filters).flatMap(({ stateCode, count }) => {
    const towns = listTowns(register, stateCode, filters);
    const counties = listCounties(register, stateCode, filters);
    return [
      ...[towns, counties].filter((parts) => sumCounts(parts).count !== count).map(() => stateCode),
      ...towns.filter(({ city, count: listed }) => placesIn({ stateCode, city }) !== listed),
      ...counties
        .slice(0, 3)
        .filter(({ county, count: listed }) => placesIn({ stateCode, county }) !== listed),
    ];
  });
}

test.each(FILTER_SETS)('each count is the sum of the level below, with %j', (filters) => {
  const register = openSampleRegister();
  expect(listStates(register, filters)).not.toHaveLength(0);
  expect(miscounted(register, filters)).toEqual([]);
});

test.each(FILTER_SETS)('places read already filter as the register does, with %j', (filters) => {
  const read = (chosen) => listRegionPlaces(openSampleRegister(), {}, chosen);
  expect(sorted(read({}).filter(passesFilters(filters)), 'name')).toEqual(
    sorted(read(filters), 'name'),
  );
});

test.each(FILTER_SETS)('a filter’s counts are those of its region, with %j', (filters) => {
  const register = openSampleRegister();
  for (const region of [{}, { stateCode: 'MA' }]) {
    for (const field of ['kind', 'style']) {
      const others = { ...filters, [field]: null };
      expect(choicesAmong(tallyRegion(register, region, others, field), field)).toEqual(
        choicesAmong(listRegionPlaces(register, region, others), field),
      );
    }
  }
});

describeWithSharedData('on the real register', () => {
  test.each(FILTER_SETS)('each count is the sum of the level below, with %j', (filters) => {
    expect(miscounted(openRealRegister(), filters)).toEqual([]);
  });
});

test.each([
  ['Washoe', 'NV', 'Washoe County'],
  ['Orleans', 'LA', 'Orleans Parish'],
  ['Norfolk', 'VA', 'Norfolk'],
  ['Norfolk', 'MA', 'Norfolk County'],
  ['Baltimore', 'MD', 'Baltimore (city and county)'],
  ['Ponce', 'PR', 'Ponce'],
])('%s, %s is called %s', (county, stateCode, name) => {
  expect(countyName(county, stateCode)).toBe(name);
});

test('names sort as a reader expects', () => {
  const names = [
    '9 Elm Street',
    '10 Elm Street',
    'The Alamo',
    'École Saint-Jean',
    'eddy House',
    'ʻIolani Palace',
    'Zion',
    'Multiple/unspecified',
  ];
  const items = [...names].reverse().map((name) => ({ name }));
  expect(sorted(items, 'name').map(({ name }) => name)).toEqual(names);
});
