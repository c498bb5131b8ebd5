import fc from 'fast-check';
import { boxHolds, boxInView, MAINLAND_BOX, pointAt } from '../../src/domain/map/camera.js';
import {
  boxWithoutStrays,
  cameraForFrame,
  firstFrame,
  revealing,
} from '../../src/domain/map/framing.js';
import { project } from '../../src/domain/map/mercator.js';
import { shapesAt } from '../../src/domain/map/onScreen.js';
import { runsHold, runWithout, sharedRuns } from '../../src/domain/map/runs.js';
import { findFocus } from '../../src/services/register/map/focus.js';
import { describeWithSharedData, openRealRegister } from '../support/registers.js';

const PHONE = { width: 390, height: 700 };
const SEEDED = { seed: 15 };
const DENVER = { lat: 39.74, lon: -104.99 };
const BOSTON = { lat: 42.36, lon: -71.06 };
const span = (min, max) => fc.integer({ min, max });

test('a framed box lies clear of the filters, the card and the zoom buttons', () => {
  const property = fc.property(span(0, 3e7), span(0, 3e7), span(140, 580), (wide, tall, height) => {
    const { x, y } = project(DENVER);
    const opening = { x: 0, y: 52, width: 390, height };
    const camera = cameraForFrame({ box: [x, y, x + wide, y + tall] }, PHONE, opening);
    const first = pointAt(camera, { x, y }, PHONE);
    const last = pointAt(camera, { x: x + wide, y: y + tall }, PHONE);
    const inner = [20, 52 + 20, 390 - 20, 52 + height - 20];
    expect([first, last].map((corner) => boxHolds(inner, corner))).toEqual([true, true]);
    expect(last.x < 390 - 56 - 14 || last.y < 52 + height - 89 - 14).toBe(true);
  });
  fc.assert(property, SEEDED);
});

test.each([320, 390, 430])(
  'the first view spans a phone %i wide with the whole mainland',
  (width) => {
    const size = { width, height: 700 };
    const camera = cameraForFrame(firstFrame(), size);
    const [left, top, right, bottom] = MAINLAND_BOX;
    const first = pointAt(camera, { x: left, y: top }, size);
    const last = pointAt(camera, { x: right, y: bottom }, size);
    const screen = [0, 0, width, size.height];
    expect([first, last].map((corner) => boxHolds(screen, corner))).toEqual([true, true]);
    expect(last.x - first.x).toBeGreaterThan(0.9 * width);
  },
);

test('only a position under the card moves the map', () => {
  const camera = { ...project(DENVER), zoom: 10 };
  expect(revealing(camera, camera, PHONE, { y: 50, height: 400 })).toBe(camera);
  const moved = revealing(camera, camera, PHONE, { y: 50, height: 200 });
  expect(pointAt(moved, camera, PHONE).y).toBeLessThan(250 - 22);
});

test.each([3, 8, 30, 200])('one stray does not set the frame of a town of %i', (count) => {
  const town = Array.from({ length: count }, (_, index) => ({ x: index * 900, y: index * 700 }));
  const box = boxWithoutStrays([...town, { x: 4e6, y: -3e6 }]);
  expect(box).toEqual([0, 0, town.at(-1).x, town.at(-1).y]);
});

test('a tap finds every district under it, the smallest first', () => {
  const square = (refNumber, side) => {
    const ring = [0, 1, 1, 0, 0].map((east, index) => [
      -100 + east * side,
      40 + [0, 0, 1, 1, 0][index] * side,
    ]);
    return { refNumber, boundary: { type: 'Polygon', coordinates: [ring] } };
  };
  const drawn = [square('large', 3), square('middling', 2), square('small', 1)];
  const under = shapesAt(drawn, project({ lat: 41.5, lon: -98.5 }));
  expect(under.map(({ refNumber }) => refNumber)).toEqual(['middling', 'large']);
});

test('runs are cut and shared as sets of keys would be', () => {
  const keys = fc.uniqueArray(span(0, 30)).map((each) => each.sort((a, b) => a - b));
  const property = fc.property(keys, keys, span(-1, 31), (some, others, key) => {
    const shared = sharedRuns(runWithout([0, 30], some), runWithout([0, 30], others));
    expect(runsHold(shared, key)).toBe(
      key >= 0 && key <= 30 && ![...some, ...others].includes(key),
    );
  });
  fc.assert(property, SEEDED);
});

describeWithSharedData('on the real register', () => {
  test('a topic opens on the mainland, and keeps its far places', () => {
    const { frame, onlyIds } = findFocus(openRealRegister(), { topic: 'lighthouses' });
    const hawaii = findFocus(openRealRegister(), { topic: 'lighthouses in hawaii' });
    expect(frame.box[0]).toBeGreaterThan(hawaii.frame.box[2]);
    expect(onlyIds).toEqual(expect.arrayContaining(hawaii.onlyIds));
  });

  test('a town opens on the places that pass the filters, or on all if none does', () => {
    function widthWith(filters) {
      const { frame } = findFocus(
        openRealRegister(),
        { state: 'GA', town: 'Savannah' },
        { filters },
      );
      return frame.box[2] - frame.box[0];
    }
    expect(widthWith({ landmarksOnly: true, kind: 'building' })).toBeLessThan(widthWith() / 2);
    expect(widthWith({ style: 'No such style' })).toBe(widthWith());
  });

  test('Gloucester opens on Gloucester, without Boston', () => {
    const { frame } = findFocus(openRealRegister(), { state: 'MA', town: 'Gloucester' });
    const box = boxInView(cameraForFrame(frame, PHONE), PHONE);
    const inSight = [{ lat: 42.614, lon: -70.663 }, BOSTON].map((at) => boxHolds(box, project(at)));
    expect(inSight).toEqual([true, false]);
  });
});
