import fc from 'fast-check';
import { InputError } from '../../pipeline/InputError.js';
import { answerView } from '../../pipeline/map/answerView.js';
import { NO_FILTERS } from '../../src/data/filters.js';
import { countInArea, listArea } from '../../src/services/register/map/area.js';
import { districtsContaining } from '../../src/services/register/map/districts.js';
import { placesInView, withOverscan } from '../../src/services/register/map/placesInView.js';
import { tallyScreen } from '../../src/services/register/map/tally.js';
import { findFocus } from '../../src/services/register/map/focus.js';
import { boxInSight, cameraForFrame } from '../../src/domain/map/framing.js';
import { onScreen } from '../../src/domain/map/onScreen.js';
import { polygonsOf } from '../../src/utils/geo.js';
import { boxHolds, boxInView, middleOf } from '../../src/domain/map/camera.js';
import { project, scaleAt, WORLD } from '../../src/domain/map/mercator.js';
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

/** Selections that name places: one in `every` is hidden, or is alone shown, or both at once. */
function selectionsOfSets(places) {
  const ids = (every) => places.filter(({ rank }) => rank % every === 0).map(({ id }) => id);
  const [hiddenIds, halfHidden, onlyIds] = [ids(15), ids(2), ids(7)];
  return [
    [{ filters: { hiddenIds } }, ({ rank }) => rank % 15 > 0],
    [{ filters: { hiddenIds: halfHidden } }, ({ rank }) => rank % 2 > 0],
    [
      { filters: { hiddenIds, landmarksOnly: true } },
      ({ rank, isLandmark }) => rank % 15 > 0 && isLandmark,
    ],
    [{ onlyIds }, ({ rank }) => rank % 7 === 0],
    [
      { onlyIds, filters: { hiddenIds, kind: 'building' } },
      ({ rank, kind }) => rank % 7 === 0 && rank % 15 > 0 && kind === 'building',
    ],
  ];
}

function testRegister(open) {
  let register;
  let places;
  let selections;
  beforeAll(() => {
    register = open();
    places = register
      .all(
        'SELECT id, rank, lat, lon, kind, style, isLandmark, isDistrict FROM Place WHERE lat IS NOT NULL',
      )
      .map((place) => ({ ...place, ...project(place) }));
    selections = [...SELECTIONS, ...selectionsOfSets(places)];
  });

  function forRandomViews(check) {
    const zooms = fc.integer({ min: 15, max: 190 }).map((tenths) => tenths / 10);
    const property = fc.property(
      fc.nat(),
      zooms,
      fc.constantFrom(...selections),
      (index, zoom, [selection, isSelected]) => {
        const box = boxInView({ ...places[index % places.length], zoom }, PHONE);
        const view = { ...selection, box, zoom };
        check(view, placesInView(register, view), isSelected);
      },
    );
    fc.assert(property, { numRuns: 100, seed: 15 });
  }

  test('markers and the list count each place in view exactly once', () => {
    forRandomViews((view, { clusters, pins }, isSelected) => {
      const held = places.filter((place) => boxHolds(view.box, place) && isSelected(place));
      expect(sum(clusters.map(({ count }) => count)) + pins.length).toBe(held.length);
      expect(held.map(({ id }) => id)).toEqual(
        expect.arrayContaining(pins.map(({ refNumber }) => refNumber)),
      );

      const middle = middleOf(view.box);
      const gapOf = ({ x, y }) => (x - middle.x) ** 2 + (y - middle.y) ** 2;
      const nearest = held.sort((a, b) => gapOf(a) - gapOf(b) || a.rank - b.rank).slice(0, 20);
      const listed = listArea(register, { ...view, zoom: undefined }, 20);
      expect(listed.count).toBe(held.length);
      expect(listed.places.map(({ rank }) => rank)).toEqual(nearest.map(({ rank }) => rank));
    });
  });

  test('the header counts the markers and districts on the screen, and the list has just those', () => {
    forRandomViews((screen, _, isSelected) => {
      const drawn = placesInView(register, withOverscan(screen));
      const markers = [...drawn.clusters, ...drawn.pins].filter((at) => boxHolds(screen.box, at));
      const { count, shapes } = onScreen(drawn, screen.box);
      expect(count).toBe(sum(markers.map((marker) => marker.count ?? 1)) + shapes.length);

      const listed = listArea(register, screen, 500);
      const ranks = new Set(listed.places.map(({ rank }) => rank));
      expect([listed.count, ranks.size]).toEqual([count, Math.min(count, 500)]);
      expect(places.filter((place) => ranks.has(place.rank) && !isSelected(place))).toEqual([]);
    });
  });

  test.each([0, WORLD])('at the world’s edge (%i), nothing across it is counted', (x) => {
    const camera = { x, y: WORLD * 0.38, zoom: 1.5 };
    const screen = { box: boxInView(camera, PHONE), zoom: camera.zoom };
    const { length } = places.filter((place) => boxHolds(withOverscan(screen).box, place));
    expect(countInArea(register, screen)).toBeLessThanOrEqual(length);
  });

  test('Alaska counts and lists Alaska, and nothing that the buttons cover', () => {
    const opening = { x: 0, y: 52, width: 390, height: 584 };
    const camera = cameraForFrame(findFocus(register, { state: 'AK' }).frame, PHONE, opening);
    const sight = boxInSight(camera, PHONE, opening);
    const area = { box: boxInView(camera, PHONE), zoom: camera.zoom, sight };
    const states = listArea(register, area, 1000).places.map(({ state }) => state);
    expect(new Set(states)).toEqual(new Set(['Alaska']));
  });

  test('a filter offers the counts that choosing it then gives', () => {
    const camera = { ...project({ lat: 21, lon: -157.5 }), zoom: 5 };
    const hawaii = { box: boxInView(camera, PHONE), zoom: camera.zoom, filters: NO_FILTERS };
    const held = places.filter((place) => boxHolds(hawaii.box, place));
    for (const { kind, count } of tallyScreen(register, hawaii, 'kind')) {
      expect(count).toBe(held.filter((place) => place.kind === kind).length);
    }

    const everywhere = { ...hawaii, box: [0, 0, WORLD, WORLD], zoom: 1.5 };
    for (const [selection, isSelected] of [[{}, () => true], ...selectionsOfSets(places)]) {
      const georgian = places.filter(
        (place) => isSelected(place) && itemsOf(place.style).includes('Georgian'),
      );
      const styles = tallyScreen(register, { ...everywhere, ...selection }, 'style');
      expect(styles.find(({ style }) => style === 'Georgian')?.count ?? 0).toBe(georgian.length);
    }
  });

  test('a view keeps to its limits, and its clusters do not overlap', () => {
    forRandomViews((view, { clusters, pins, shapes }) => {
      expect(clusters.length + pins.length).toBeLessThanOrEqual(200);
      expect(
        shapes.flatMap(({ boundary }) => polygonsOf(boundary).flat(2)).length,
      ).toBeLessThanOrEqual(5000);
      const gaps = pairsOf(clusters).map(([a, b]) => Math.hypot(a.x - b.x, a.y - b.y));
      expect(Math.min(...gaps) * scaleAt(view.zoom)).toBeGreaterThan(43);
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
