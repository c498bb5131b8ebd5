import { backdropInView } from '../../src/services/register/map/backdrop.js';
import { clusterHolds, findCellKey } from '../../src/services/register/map/chosen.js';
import { placesInView } from '../../src/services/register/map/placesInView.js';
import { findFocus } from '../../src/services/register/map/regions.js';
import { findPlace } from '../../src/services/register/places.js';
import { boxInView, fitRegion } from '../../src/domain/map/camera.js';
import { project } from '../../src/domain/map/mercator.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';

const PHONE = { width: 390, height: 700 };
const [BROOKLYN_BRIDGE, TWAIN_HOUSE] = ['66000523', '66000884'];

const viewFrom = (camera) => ({ box: boxInView(camera, PHONE), zoom: camera.zoom });
const viewOf = (register, refNumber, zoom) =>
  viewFrom({ ...project(findPlace(register, refNumber)), zoom });

test('at every zoom a place has its own pin, or else exactly one cluster holds it', () => {
  const register = openSampleRegister();
  const cellKey = findCellKey(register, BROOKLYN_BRIDGE, {});
  for (let zoom = 2; zoom <= 19; zoom += 1) {
    const { clusters, pins } = placesInView(register, viewOf(register, BROOKLYN_BRIDGE, zoom));
    expect([
      ...pins.filter(({ refNumber }) => refNumber === BROOKLYN_BRIDGE),
      ...clusters.filter((cluster) => clusterHolds(cluster, cellKey)),
    ]).toHaveLength(1);
  }
});

test('no cluster holds a place whose layer is switched off', () => {
  const layers = { places: false, districts: true };
  const cellKey = findCellKey(openSampleRegister(), BROOKLYN_BRIDGE, { layers });
  expect(clusterHolds({ runs: [[0, Infinity]] }, cellKey)).toBe(false);
});

test('land is drawn under a building, and not under a bridge', () => {
  const register = openSampleRegister();
  const isOnFooting = (refNumber) => {
    const view = viewOf(register, refNumber, 12);
    const { footings } = backdropInView(register, view, placesInView(register, view));
    return /M19[45],3(49|50)h/.test(footings);
  };
  expect([TWAIN_HOUSE, BROOKLYN_BRIDGE].map(isOnFooting)).toEqual([true, false]);
});

describeWithSharedData('among close neighbours', () => {
  test('the map opens near enough for the place to have its own pin', () => {
    const register = openRealRegister();
    const places = register.all(
      "SELECT id FROM Place WHERE stateCode = 'MA' AND city = 'Boston' AND lat IS NOT NULL AND boundary IS NULL",
    );
    const closer = places
      .map(({ id }) => findFocus(register, { place: id }))
      .filter(({ maxZoom }) => maxZoom > 16);
    expect(closer.length).toBeGreaterThan(0);
    for (const { box, maxZoom, refNumber } of closer) {
      const { pins } = placesInView(register, viewFrom(fitRegion(box, PHONE, maxZoom)));
      expect(pins.map((pin) => pin.refNumber)).toContain(refNumber);
    }
  });
});
