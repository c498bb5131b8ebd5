import { STATE_NAMES } from '../../src/data/states.js';
import { findMapPoint } from '../../src/services/register/map/chosen.js';
import { placesInView } from '../../src/services/register/map/placesInView.js';
import { findFocus } from '../../src/services/register/map/focus.js';
import { findPlace } from '../../src/services/register/places.js';
import { boxInView } from '../../src/domain/map/camera.js';
import { cameraForFrame } from '../../src/domain/map/framing.js';
import { runsHold } from '../../src/domain/map/runs.js';
import { project } from '../../src/domain/map/mercator.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';

const PHONE = { width: 390, height: 700 };
const BROOKLYN_BRIDGE = '66000523';

const viewFrom = (camera) => ({ box: boxInView(camera, PHONE), zoom: camera.zoom });
const viewOf = (register, refNumber, zoom) =>
  viewFrom({ ...project(findPlace(register, refNumber)), zoom });

test('at every zoom a place has its own pin, or else exactly one cluster holds it', () => {
  const register = openSampleRegister();
  const { key } = findMapPoint(register, BROOKLYN_BRIDGE, {});
  for (let zoom = 2; zoom <= 19; zoom += 1) {
    const { clusters, pins } = placesInView(register, viewOf(register, BROOKLYN_BRIDGE, zoom));
    expect([
      ...pins.filter(({ refNumber }) => refNumber === BROOKLYN_BRIDGE),
      ...clusters.filter(({ runs }) => runsHold(runs, key)),
    ]).toHaveLength(1);
  }
});

test.each([
  [{}, true],
  [{ layers: { places: false, districts: true } }, false],
  [{ filters: { kind: 'ship' } }, false],
  [{ filters: { hiddenIds: [BROOKLYN_BRIDGE] } }, false],
  [{ onlyIds: ['66000884'] }, false],
])('with %j, a chosen place is selected: %s, and has one pin', (selection, isSelected) => {
  const register = openSampleRegister();
  expect(findMapPoint(register, BROOKLYN_BRIDGE, selection).isSelected).toBe(isSelected);
  const view = { ...viewOf(register, BROOKLYN_BRIDGE, 17), ...selection, alsoId: BROOKLYN_BRIDGE };
  expect(placesInView(register, view).pins).toMatchObject([{ name: 'Brooklyn Bridge' }]);
});

test('every state and territory has a map, with or without an outline', () => {
  const register = openSampleRegister();
  const problems = Object.keys(STATE_NAMES).map((state) => findFocus(register, { state }).problem);
  expect(problems.filter(Boolean)).toEqual([]);
});

describeWithSharedData('among close neighbours', () => {
  test('the map opens near enough for the place to have its own pin', () => {
    const register = openRealRegister();
    const places = register.all(
      "SELECT id FROM Place WHERE stateCode = 'MA' AND city = 'Boston' AND lat IS NOT NULL AND boundary IS NULL",
    );
    const closer = places
      .map(({ id }) => findFocus(register, { place: id }))
      .filter(({ frame }) => frame.maxZoom > 16);
    expect(closer.length).toBeGreaterThan(0);
    for (const { frame, refNumber } of closer) {
      const { pins } = placesInView(register, viewFrom(cameraForFrame(frame, PHONE)));
      expect(pins.map((pin) => pin.refNumber)).toContain(refNumber);
    }
  });
});
