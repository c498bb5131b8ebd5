import { guideTask } from '../../src/services/ai/tasks/guideTask.js';
import { fact, nominationOf, WARD_MILL } from './wardMill.js';

// Each claim here has a real quote, and only the words around it tell whether it is true.

function verdictOf(source, text, ...quotes) {
  const { check } = guideTask(WARD_MILL, [], 'events', { nomination: nominationOf([source]) });
  const claim = fact(text, 'N1', ...(quotes.length > 0 ? quotes : [source]));
  return check({ claims: [claim] }).claims[0]?.kind ?? 'dropped';
}

const checks = (rows) =>
  test.each(rows.map(([verdict, source, ...claim]) => [verdict, claim[0], source, claim]))(
    '%s: "%s" from "%s"',
    (verdict, _, source, claim) => expect(verdictOf(source, ...claim)).toBe(verdict),
  );

describe('who did it', () => {
  const TWO_MEN = 'Orrin Pell designed the tower. Josiah Crane kept the books.';
  const SALE = 'Orrin Pell sold the tower to Josiah Crane.';
  checks([
    ['dropped', TWO_MEN, 'Josiah Crane designed the tower.', 'Orrin Pell designed the tower'],
    ['dropped', TWO_MEN, 'The tower was designed by Josiah Crane.', 'designed the tower'],
    ['fact', TWO_MEN, 'The tower was designed by Pell.', 'Orrin Pell designed the tower'],
    ['dropped', SALE, 'Josiah Crane sold the tower to Orrin Pell.'],
    ['fact', SALE, 'The tower was sold to Josiah Crane.'],
    ['dropped', 'It was designed in 1880 by the architect Pell for Crane.', 'Crane designed it.'],
    ['dropped', 'It was designed by the noted Pell and built by Crane.', 'Crane designed it.'],
    ['fact', 'It was designed by the noted Pell and built by Crane.', 'Crane built it.'],
    ['fact', 'The tower was designed by Pell and by Crane.', 'Crane designed the tower.'],
    ['fact', 'The tower was designed by Pell, Crane and Lind.', 'Lind designed the tower.'],
    ['fact', 'Orrin Pell of Dayton designed the tower.', 'Pell designed the tower.'],
    ['fact', 'Pell, a mason from Dayton designed the tower.', 'Pell designed the tower.'],
  ]);
});

describe('numbers', () => {
  const TWO_YEARS = 'The tower was raised in 1871. Its mason died in 1868.';
  checks([
    ['dropped', 'The flour won twelve medals.', 'The flour won 40 medals.'],
    ['dropped', 'The mill employed river workers.', 'The mill employed 40 river workers.'],
    ['fact', 'The mill employed river workers.', 'The mill at 40 River St. employed workers.'],
    ['dropped', TWO_YEARS, 'The tower was raised in 1868.', 'The tower was raised'],
    ['dropped', TWO_YEARS, 'The tower was raised in 1868.'],
    ['fact', TWO_YEARS, 'The mason died in 1868, and the tower was raised in 1871.'],
    ['fact', TWO_YEARS, 'The tower was raised in 1871.', 'The tower was raised'],
    [
      'inference',
      'The tower was raised. Its mason died in 1868.',
      'The tower was raised in 1868.',
      'The tower was raised',
    ],
    ['inference', 'The tower was raised about 1871.', 'The tower was raised in 1871.'],
    ['inference', 'The tower was raised ca. 1871.', 'The tower was raised in 1871.'],
    ['fact', 'The tower was raised c.1871.', 'The tower was raised around 1871.'],
    ['fact', 'The tower was raised about 1871.', 'The tower was raised in the 1870s.'],
    ['dropped', 'The tower was raised before 1871.', 'The tower was raised in 1871.'],
    ['dropped', 'The tower was raised after 1871.', 'The tower was raised before 1871.'],
    ['fact', 'The tower was raised prior to 1871.', 'The tower was raised by 1871.'],
  ]);

  test('the year of listing is not the year of anything else', () => {
    const { check } = guideTask({ ...WARD_MILL, yearBuilt: 1871 }, [], 'events');
    const claim = fact('The mill was built in 1980.', 'R', 'Places: February 3, 1980');
    expect(check({ claims: [claim] }).claims[0]?.kind).not.toBe('fact');
  });
});

describe('what happened', () => {
  const BUILT = 'Orrin Pell built the mill in 1871.';
  checks([
    ['inference', BUILT, 'The mill burned in 1871.'],
    ['inference', BUILT, 'Orrin Pell drowned in 1871.'],
    ['fact', BUILT, 'The mill was erected in 1871.'],
    ['fact', BUILT, 'The mill dates from 1871.'],
  ]);
});

const SLEPT = ['Lincoln slept in the loft.', 'Lincoln slept in the loft'];

describe('denials', () => {
  checks([
    ['dropped', 'The wheel pit remains unaltered.', 'The wheel pit was altered.'],
    ['dropped', 'The river front is symmetrical.', 'The river front is asymmetrical.'],
    ['dropped', 'The garage is non-contributing.', 'The garage is contributing.'],
    ['fact', 'The garage is non-contributing.', 'The garage is noncontributing.'],
    ['fact', 'The wheel pit remains unaltered.', 'The wheel pit has not been altered.'],
    ['dropped', 'The loft has not been greatly altered.', 'The loft has been altered.'],
    ['dropped', 'There is no evidence of any kind that Lincoln slept in the loft.', ...SLEPT],
    ['dropped', 'It is often wrongly stated that Lincoln slept in the loft.', ...SLEPT],
    ['fact', 'There is no doubt that Lincoln slept in the loft.', ...SLEPT],
    [
      'fact',
      'There is no evidence that Lincoln slept in the loft.',
      'There is no evidence that Lincoln slept in the loft.',
    ],
  ]);
});

describe('doubts', () => {
  checks([
    ['inference', 'Lincoln slept in the loft, according to local legend.', ...SLEPT],
    ['inference', 'Family tradition holds that Lincoln slept in the loft.', ...SLEPT],
    ['inference', 'It is said that Lincoln slept in the loft.', ...SLEPT],
    ['inference', 'It appears that Lincoln slept in the loft.', ...SLEPT],
    ['inference', 'It is unclear whether Lincoln slept in the loft.', ...SLEPT],
    ['fact', 'Lincoln slept in the loft, and he may have dined here too.', ...SLEPT],
    ['fact', 'The loft follows the German tradition.', 'The loft is German.'],
    [
      'fact',
      'It is said that Lincoln slept in the loft.',
      'Lincoln is said to have slept in the loft.',
    ],
  ]);
});
