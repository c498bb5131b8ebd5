import { findableWords, narrowByText } from '../../src/domain/search/textMatcher.js';

const NAMES = [
  ['St. Louis'],
  ['Fort Worth'],
  ['New York', 'NY'],
  ['Washington', 'WA'],
  ['District of Columbia', 'DC'],
  ['Philadelphia'],
  ['La Crosse'],
  ['Hagåtña'],
  ['Falls Church'],
];
const namesFor = (text) =>
  narrowByText(NAMES, (texts) => findableWords(...texts), text).map(([name]) => name);

test.each([
  ['saint louis', 'St. Louis'],
  ['st lo', 'St. Louis'],
  ['ft worth', 'Fort Worth'],
  ['NY', 'New York'],
  ['Washington, D.C.', 'District of Columbia'],
  ['philly', 'Philadelphia'],
  ['philadelpia', 'Philadelphia'],
  ['lacrosse', 'La Crosse'],
  ['hagatna', 'Hagåtña'],
  ['churches', 'Falls Church'],
])('a find field takes "%s" for %s', (text, name) => expect(namesFor(text)).toEqual([name]));

test('no text keeps every item, and a stranger keeps none', () => {
  expect(namesFor(' ')).toHaveLength(NAMES.length);
  expect(namesFor('toronto')).toEqual([]);
});
