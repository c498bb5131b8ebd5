import { storyOf } from '../../src/domain/place/story.js';
import { STYLE_NOTES } from '../../src/domain/place/styleNotes.js';
import { stylesToLookFor } from '../../src/domain/place/stylesToLookFor.js';
import { placesInside, waysOnward } from '../../src/services/register/onward.js';
import { findPlace } from '../../src/services/register/places.js';
import { outlineContains } from '../../src/utils/geo.js';
import { DESCRIPTION } from '../nomination/support.js';
import { describeWithSharedData, openRealRegister } from '../support/registers.js';

const summary = { text: 'A mill.', source: 'wikipedia', url: 'https://en.wikipedia.org/wiki/Mill' };

test.each([
  [{ summary }, 'From Wikipedia contributors (CC BY-SA)'],
  [
    { summary: { ...summary, url: 'https://wikipedia.org/wiki/Mill' } },
    'From Wikipedia contributors (CC BY-SA)',
  ],
  [{ summary, opening: { text: 'A case.', page: 3 } }, 'From the nomination, page 3'],
  [{ opening: { text: 'A case.', page: null } }, 'From the nomination'],
  [{ summary: { ...summary, source: 'other', url: 'https://mills.test/a' } }, 'From mills.test'],
])('a story from %j is credited "%s"', (sources, credit) => {
  expect(storyOf({}, sources).credit).toBe(credit);
});

test('a long story leads with whole sentences, and a short one is not cut', () => {
  const leadOf = (count) =>
    storyOf({}, { opening: { text: Array(count).fill(DESCRIPTION).join(' ') } }).lead;
  expect(leadOf(5)).toBe(`${DESCRIPTION} ${DESCRIPTION}`);
  expect(leadOf(1)).toBe(DESCRIPTION);
});

test.each([
  ['BUNGALOW/CRAFTSMAN', ['Bungalow', 'Craftsman']],
  ['MISSION/SPANISH REVIVAL', ['Mission Revival', 'Spanish Colonial Revival']],
  ['Late Gothic Revival; Gothic; Beaux Arts', ['Gothic Revival', 'Beaux-Arts']],
  ['Shingle Style; Neo-Classical', ['Shingle', 'Neoclassical']],
  ['Stick/Eastlake; Classical Revival', ['Stick', 'Neoclassical']],
  ['Spanish Colonial; Mayan Revival; Other', []],
  [null, []],
])('the style %j has the notes %j', (style, styles) => {
  expect(stylesToLookFor({ style }).map((found) => found.style)).toEqual(styles);
});

test.each(Object.entries(STYLE_NOTES))('the note on %s is two or three sentences', (_, note) => {
  expect([2, 3]).toContain(note.match(/\.( |$)/g).length);
});

describeWithSharedData('the real register', () => {
  test('each of its 30 commonest styles has a note', () => {
    const styles = openRealRegister()
      .all('SELECT style FROM Place WHERE style IS NOT NULL')
      .flatMap(({ style }) => style.split('; '));
    const counts = new Map();
    styles.forEach((style) => counts.set(style, (counts.get(style) ?? 0) + 1));
    const commonest = [...counts].sort((a, b) => b[1] - a[1]).slice(0, 30);
    expect(commonest.filter(([style]) => stylesToLookFor({ style }).length === 0)).toEqual([]);
  });

  test('a district holds every pin within its outline, and each leads back to it', () => {
    const register = openRealRegister();
    const savannah = findPlace(register, '66000277');
    const numbersOf = (places) => places.map(({ refNumber }) => refNumber).sort();
    const pins = register.all('SELECT refNumber, lat, lon FROM Place WHERE lat AND id != 66000277');
    const inside = placesInside(register, savannah);

    expect(numbersOf(inside)).toEqual(
      numbersOf(pins.filter((pin) => outlineContains(savannah.boundary, pin))),
    );
    const building = findPlace(register, inside.find(({ kind }) => kind === 'building').refNumber);
    const { districts, nearest } = waysOnward(register, building);
    expect(numbersOf(districts)).toContain(savannah.refNumber);
    expect(numbersOf(nearest)).not.toContain(building.refNumber);
  });
});
