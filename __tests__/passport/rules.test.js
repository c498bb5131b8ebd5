import { ERAS } from '../../src/domain/passport/visitEras.js';
import { parseDay } from '../../src/utils/days.js';
import { eraOf, styleChoices, styleOf } from '../../src/domain/passport/styleAndEra.js';
import { draftOf, readDraft } from '../../src/domain/passport/visitDraft.js';
import { exportedVisit } from './support.js';

const NOW = new Date(2026, 5, 15, 9);

describe('a typed date', () => {
  test.each([
    'March 4, 2024',
    ' mar. 4th 2024 ',
    'Monday, March 4, 2024',
    '4 March 2024',
    '4th of MARCH, 2024',
    '04-Mar-24',
    '3/4/2024',
    '03/04/24',
    '3-4-2024',
    '2024-03-04',
    '2024/3/4',
  ])('"%s" is March 4, 2024', (typed) => {
    expect(parseDay(typed, NOW)).toBe('2024-03-04');
  });

  test.each([
    ['25/12/2024', '2024-12-25'],
    ['Sept 1, 1999', '1999-09-01'],
    ['7/4/99', '1999-07-04'],
    ['2/29/2024', '2024-02-29'],
  ])('"%s" is %s', (typed, day) => {
    expect(parseDay(typed, NOW)).toBe(day);
  });

  test.each([
    '',
    'soon',
    'March 4',
    'March 2024',
    '2/29/2023',
    '13/13/2024',
    '3/4/202',
    '3/4/1824',
  ])('"%s" is no day', (typed) => expect(parseDay(typed, NOW)).toBeNull());
});

describe("a visit's form", () => {
  const visit = exportedVisit(1);
  const read = (fields, saved = visit) => readDraft({ ...draftOf(saved), ...fields }, saved, NOW);

  test('takes 280 emoji, and refuses one more', () => {
    expect(read({ takeaways: ['🏰'.repeat(280)] }).isValid).toBe(true);
    expect(read({ takeaways: ['🏰'.repeat(281)] })).toMatchObject({
      isValid: false,
      problems: { takeaways: ['This is 1 character over the limit of 280.'] },
    });
  });

  test('puts a pasted takeaway on one line, without half emoji', () => {
    expect(read({ takeaways: [' Fine\r\nporch 🏰\ud83c'] }).changes.takeaway).toBe('Fine porch 🏰');
  });

  test('moves a second takeaway up when the first is cleared', () => {
    expect(read({ takeaways: ['', 'Second'] }).changes).toMatchObject({
      takeaway: 'Second',
      otherTakeaways: [],
    });
  });

  test('takes today and refuses tomorrow', () => {
    expect(read({ date: '6/15/2026' }).isValid).toBe(true);
    expect(read({ date: '6/16/2026' }).problems.date).toBe('June 16, 2026 has not come yet.');
  });

  test('lets a visit from across the date line be edited', () => {
    expect(read({}, { ...visit, day: '2026-06-16' }).isValid).toBe(true);
  });
});

describe('style and era from the record', () => {
  test.each([
    [null, null],
    ['Spanish Colonial Revival', 'Spanish Colonial Revival'],
    ['Dutch Colonial Revival', 'Dutch Colonial Revival'],
    ['Skyscraper; Modern', 'Skyscraper'],
  ])('%s is %s', (style, kept) => expect(styleOf({ style })).toBe(kept));

  test("the form offers the visit's style and the record's first, and none twice", () => {
    const choices = styleChoices({ style: 'Craftsman' }, { style: 'Octagon; Truss bridge' });
    expect(choices.slice(0, 3)).toEqual(['Craftsman', 'Octagon', 'Truss bridge']);
    expect(choices).toContain('Art Deco');
    expect(choices).not.toContain('Truss Bridge');
  });

  test.each([
    [{ yearBuilt: 1775 }, 'Colonial'],
    [{ yearBuilt: 1776, period: '1900-1924' }, 'Early Republic'],
    [{ period: '1900-1924; 1850-1874' }, 'Antebellum'],
    [{ period: '1920s' }, 'Between the Wars'],
    [{ period: '3000-1900 BC' }, 'Precontact'],
  ])('%j is %s', (place, era) => {
    expect(eraOf(place)).toBe(ERAS.find((name) => name.startsWith(era)));
  });

  test('a record with no year has no era', () => {
    expect(eraOf({ yearBuilt: null, period: 'Unknown' })).toBeNull();
    expect(eraOf({ yearBuilt: null, period: null })).toBeNull();
  });
});
