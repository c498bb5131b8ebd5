import fc from 'fast-check';
import {
  compassPoint,
  formatBytes,
  formatCount,
  formatDate,
  formatDistance,
} from '../../src/utils/format.js';

test('counts are grouped as in US English', () => {
  fc.assert(
    fc.property(fc.nat(), (count) =>
      expect(formatCount(count)).toBe(count.toLocaleString('en-US')),
    ),
  );
});

test.each([
  [formatDistance, 30, '100 ft'],
  [formatDistance, 500, '0.3 mi'],
  [formatDistance, 16080, '10 mi'],
  [formatDistance, 4_000_000, '2,485 mi'],
  [formatDate, '1966-10-15', 'October 15, 1966'],
  [formatBytes, 1, '1 KB'],
  [formatBytes, 47_000_000, '47.0 MB'],
  [compassPoint, 350, 'N'],
  [compassPoint, 130, 'SE'],
])('%p of %p is %p', (format, value, expected) => {
  expect(format(value)).toBe(expected);
});
