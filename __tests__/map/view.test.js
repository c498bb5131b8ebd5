import fc from 'fast-check';
import { InputError } from '../../pipeline/InputError.js';
import { answerView } from '../../pipeline/map/answerView.js';
import { NO_FILTERS } from '../../src/data/filters.js';
import { countInArea, placesInArea } from '../../src/services/register/map/area.js';
import { backdropInView } from '../../src/services/register/map/backdrop.js';
import { districtsContaining } from '../../src/services/register/map/districts.js';
import { placesInView } from '../../src/services/register/map/placesInView.js';
import { polygonsOf } from '../../src/utils/geo.js';
import { boxHolds, boxInView } from '../../src/domain/map/camera.js';
import { project, scaleAt } from '../../src/domain/map/mercator.js';
import { itemsOf } from '../../src/domain/place/placeText.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';

const PHONE = { width: 390, height: 700 };
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
const pairsOf = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));

const SELECTIONS = [
  [{}, () => true],
  [{ filters: { ...NO_FILTERS, landmarksOnly: true } }, (place) => place.isLandmark],
  [{ filters: { ...NO_FILTERS, kind: 'building' } }, (place) => place.kind === 'building'],
  [{ filters: { ...NO_FILTERS, kind: 'site' } }, (place) => place.kind === 'site'],
  [
    { filters: { ...NO_FILTERS, kind: 'building', style: 'Georgian' } },
    (place) => place.kind === 'building' && itemsOf(place.style).includes('Georgian'),
  ],
  [{ layers: { places: false, districts: true } }, (place) => place.isDistrict],
  [{ layers: { places: true, districts: false } }, (place) => !place.isDistrict],
];

function testRegister(open) {
  let register;
  let places;
  beforeAll(() => {
    register = open();
    places = register
      .all('SELECT lat, lon, kind, style, isLandmark, isDistrict FROM Place WHERE lat IS NOT NULL')
      .map((place) => ({ ...place, ...project(place) }));
  });

  function forRandomViews(check) {
    const zooms = fc.integer({ min: 15, max: 190 }).map((tenths) => tenths / 10);
    const property = fc.property(
      fc.nat(),
      zooms,
      fc.constantFrom(...SELECTIONS),
      (index, zoom, [selection, isSelected]) => {
        const box = boxInView({ ...places[index % places.length], zoom }, PHONE);
        const view = { ...selection, box, zoom };
        check(view, placesInView(register, view), isSelected);
      },
    );
    fc.assert(property, { numRuns: 100 });
  }

  test('markers and the list count each place in view exactly once', () => {
    forRandomViews((view, { clusters, pins }, isSelected) => {
      const { length } = places.filter((place) => boxHolds(view.box, place) && isSelected(place));
      expect(sum(clusters.map(({ count }) => count)) + pins.length).toBe(length);
      expect(countInArea(register, view)).toBe(length);
      expect(placesInArea(register, view, 50)).toHaveLength(Math.min(50, length));
    });
  });

  test('a view keeps to its limits, and neither clusters nor labels overlap', () => {
    forRandomViews((view, found) => {
      const { clusters, pins, shapes } = found;
      expect(clusters.length + pins.length).toBeLessThanOrEqual(200);
      expect(
        shapes.flatMap(({ boundary }) => polygonsOf(boundary).flat(2)).length,
      ).toBeLessThanOrEqual(5000);
      const gaps = pairsOf(clusters).map(([a, b]) => Math.hypot(a.x - b.x, a.y - b.y));
      expect(Math.min(...gaps) * scaleAt(view.zoom)).toBeGreaterThan(43);
      const overlap = ([a, b]) =>
        a.left < b.left + b.width &&
        b.left < a.left + a.width &&
        a.top < b.top + b.height &&
        b.top < a.top + a.height;
      expect(pairsOf(backdropInView(register, view, found).labels).filter(overlap)).toEqual([]);
    });
  });

  test.each([
    [390, 700],
    [4000, 3000],
    [1e6, 1e6],
  ])('the whole world at %i by %i holds every place', (...size) => {
    const { clusters, pins } = answerView(register, { view: [-180, -90, 180, 90], size });
    expect(sum(clusters) + pins.length).toBe(places.length);
    expect(clusters.length + pins.length).toBeLessThanOrEqual(200);
  });

  test('Attu and Adak show together across the 180th meridian', () => {
    const { pins } = answerView(register, { view: [170, 50, -170, 55], size: [390, 700] });
    expect(pins).toEqual(expect.arrayContaining(['85002729', '87000841']));
  });

  test('a district is drawn and found from deep inside it', () => {
    const { lat, lon } = register.get("SELECT lat, lon FROM Place WHERE id = '66000277'");
    expect(answerView(register, { view: [lon, lat, lon + 1e-4, lat + 1e-4] }).shapes).toContain(
      '66000277',
    );
    expect(districtsContaining(register, { lat, lon })).toContainEqual(
      expect.objectContaining({ refNumber: '66000277' }),
    );
    expect(districtsContaining(register, { lat: 30, lon: -50 })).toEqual([]);
  });
}

describe('on the sample', () => {
  testRegister(openSampleRegister);
});

describeWithSharedData('on the real register', () => {
  testRegister(openRealRegister);
});

test.each([
  { view: [1, 2, 3] },
  { view: [0, 0, '1', 1] },
  { view: [0, 50, 1, 40] },
  { view: [0, 0, 1, 91] },
  { view: [0, 0, 1, 1], size: [0, 700] },
])('refuses %j', (query) => {
  expect(() => answerView(openSampleRegister(), query)).toThrow(InputError);
});
