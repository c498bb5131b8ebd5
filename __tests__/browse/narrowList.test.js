import { narrowList } from '../../src/domain/browse/narrowList.js';
import { listCounties, listTowns } from '../../src/services/register/regions.js';
import { openSampleRegister } from '../support/registers.js';

const register = openSampleRegister();

test.each([
  ['fort worth tx', listTowns, 'TX', ['Fort Worth']],
  ['St. Louis, Missouri', listTowns, 'MO', ['St. Louis']],
  ['st louis, il', listTowns, 'MO', []],
  ['brooklyn', listCounties, 'NY', ['Kings County']],
])('"%s" is understood with where it lies', (text, list, stateCode, names) => {
  const found = narrowList(list(register, stateCode, {}), text);
  expect(found.map(({ name }) => name)).toEqual(names);
});
