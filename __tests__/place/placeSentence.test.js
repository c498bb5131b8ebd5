import { placeSentence } from '../../src/domain/place/placeSentence.js';

const bare = { kind: 'site', city: '', state: 'Guam', isVicinity: false, isLandmark: false };

test('a bare record still makes a sentence', () => {
  expect(placeSentence(bare)).toBe('This site in Guam is on the National Register.');
});

test('a full record uses each field once', () => {
  const place = {
    kind: 'building',
    city: 'Taos',
    state: 'New Mexico',
    isVicinity: true,
    isLandmark: true,
    yearBuilt: 1911,
    architect: 'A; B; C; D',
    listedDate: '1980-09-17',
    significance: 'Black heritage; Social history',
  };
  expect(placeSentence(place)).toBe(
    'This building near Taos, New Mexico, built in 1911 and credited to A, B, C and others, joined the National Register in 1980 for its significance in Black heritage and social history and is a National Historic Landmark.',
  );
});

test('"Other" is not given as a reason for listing', () => {
  const place = { kind: 'site', state: 'Ohio', significance: 'Other' };
  expect(placeSentence(place)).toBe('This site in Ohio is on the National Register.');
});
