import { NO_FILTERS } from '../../src/data/filters.js';
import { listStates, listRegionPlaces, listTowns } from '../../src/services/register/regions.js';
import { sorted } from '../../src/domain/browse/sorting.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';

const FILTER_SETS = [
  NO_FILTERS,
  { ...NO_FILTERS, landmarksOnly: true },
  { ...NO_FILTERS, kind: 'district' },
  { landmarksOnly: true, kind: 'building', style: 'Georgian' },
];

/** States and towns whose count differs from what the next level holds. */
function miscounted(register, filters) {
  return listStates(register, filters).flatMap(({ stateCode, count }) => {
    const towns = listTowns(register, stateCode, filters);
    const wrongTowns = towns.filter(
      (town) =>
        listRegionPlaces(register, { stateCode, city: town.city }, filters).length !== town.count,
    );
    const total = towns.reduce((sum, town) => sum + town.count, 0);
    return total === count ? wrongTowns : [stateCode, ...wrongTowns];
  });
}

test.each(FILTER_SETS)('each count is the sum of the level below, with %j', (filters) => {
  const register = openSampleRegister();
  expect(listStates(register, filters)).not.toHaveLength(0);
  expect(miscounted(register, filters)).toEqual([]);
});

describeWithSharedData('on the real register', () => {
  test.each(FILTER_SETS)('each count is the sum of the level below, with %j', (filters) => {
    expect(miscounted(openRealRegister(), filters)).toEqual([]);
  });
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
