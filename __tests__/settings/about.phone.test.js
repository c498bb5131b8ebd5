import { screen } from '@testing-library/react-native';
import * as about from '../../src/services/register/about.js';
import { openSettings } from './settingsScreen.js';

const REGISTER = {
  title: 'National Register of Historic Places',
  asOf: '2026-05-22',
  credits: ['National Park Service (public domain)'],
  counts: { places: 91234, landmarks: 2500, districts: 15000, regions: 56, mapped: 80000 },
  leftOut: { withheld: 5321, notListed: 0 },
};

async function aboutCardOf(register) {
  jest.spyOn(about, 'describeRegister').mockReturnValue({ ...REGISTER, ...register });
  await openSettings();
  return screen.getByTestId('about-the-data');
}

afterEach(() => jest.restoreAllMocks());

test('the sample says that it is one', async () => {
  await openSettings();
  expect(screen.getByText('This is a small sample, not the register')).toBeOnTheScreen();
});

test('an unofficial copy says so, with its note', async () => {
  const card = await aboutCardOf({ official: false, note: 'Most addresses are missing.' });
  expect(card).toHaveTextContent(/unofficial copy of the registerMost addresses are missing/);
});

test('the official register shows its date, counts, exclusions and credits, with no warning', async () => {
  const card = await aboutCardOf({ official: true });
  expect(card).toHaveTextContent(/As ofMay 22, 2026Places91,234.*Withheld5,321$/);
  expect(card).not.toHaveTextContent(/unofficial|sample/);
  expect(screen.getByTestId('credits')).toHaveTextContent(/Census Bureau.*public domain.*Literata/);
});
