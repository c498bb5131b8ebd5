import { hasOutrun, panBy } from '../../src/domain/map/camera.js';
import { project } from '../../src/domain/map/mercator.js';

const PHONE = { width: 390, height: 700 };
const DRAWN = { ...project({ lat: 40, lon: -100 }), zoom: 10 };

test.each([
  ['a drag within the margin', panBy(DRAWN, 99, -99), false],
  ['a drag past it sideways', panBy(DRAWN, -101, 0), true],
  ['a drag past it downwards', panBy(DRAWN, 0, 101), true],
  ['a slight pinch in', { ...DRAWN, zoom: 9.7 }, false],
  ['a pinch that shows its edge', { ...DRAWN, zoom: 9.5 }, true],
  ['a spread to under twice its size', { ...DRAWN, zoom: 10.9 }, false],
  ['a spread beyond that', { ...DRAWN, zoom: 11.1 }, true],
])('whether the drawing is outrun by %s', (_, camera, isOutrun) => {
  expect(hasOutrun(camera, DRAWN, PHONE, 100)).toBe(isOutrun);
});
