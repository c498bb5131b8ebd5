import { trackCourse } from '../../src/domain/nearby/course.js';

const METERS_PER_DEGREE = 111_195;
const north = (meters, fields) => ({ lat: meters / METERS_PER_DEGREE, lon: 0, ...fields });

/** The course after fixes that come `seconds` apart. */
function courseAfter(fixes, seconds = 10) {
  const withCourse = trackCourse();
  return fixes.map((fix, index) => withCourse(fix, index * seconds * 1000)).at(-1).course;
}

test('short steps add up to a course, which a pause keeps', () => {
  expect(courseAfter([north(0), north(-30)])).toBeNull();
  expect(courseAfter([north(0), north(-30), north(-60), north(-55)])).toBeCloseTo(180);
});

test('a vague fix, or one after a long silence, is not travel', () => {
  expect(courseAfter([north(0), north(200, { accuracyMeters: 500 })])).toBeNull();
  expect(courseAfter([north(0), north(5000)], 3600)).toBeNull();
});

test('the device’s own course is believed', () => {
  expect(courseAfter([north(0), north(100, { course: 45 })])).toBe(45);
});
