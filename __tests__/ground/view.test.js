import { minBy } from 'es-toolkit';
import { unitsPerMeter } from '../../pipeline/basemap/projection.js';
import { answerGround, answerView } from '../../pipeline/map/answerView.js';
import { growBox } from '../../src/domain/ground/plane.js';
import { roadWidth } from '../../src/domain/ground/roadWidths.js';
import { boxInView } from '../../src/domain/map/camera.js';
import { boxOfPositions } from '../../src/domain/map/framing.js';
import { clusterSize, PIN_SIZE } from '../../src/domain/map/markers.js';
import { project, scaleAt } from '../../src/domain/map/mercator.js';
import { isWaterAt } from '../../src/services/ground/groundAt.js';
import { placesAlong } from '../../src/services/register/along.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';
import { at, joinedTo, linesOf, look, metersFrom, textsOf } from './support.js';

const LINCOLN = at(38.8893, -77.0502);

/** Points along the middle of a label, however it is turned. */
function spineOf({ left, top, width, height, angle = 0 }) {
  const turn = (angle * Math.PI) / 180;
  return Array.from({ length: 21 }, (_, step) => {
    const along = (step / 20 - 0.5) * (width - height);
    return [left + width / 2 + along * Math.cos(turn), top + height / 2 + along * Math.sin(turn)];
  });
}

function clashesIn({ box, zoom, labels, clusters, pins }) {
  const discs = [...clusters, ...pins].map(({ x, y, count }) => ({
    text: 'a marker',
    points: [[(x - box[0]) * scaleAt(zoom), (y - box[1]) * scaleAt(zoom)]],
    radius: (count ? clusterSize(count) : PIN_SIZE) / 2,
  }));
  // Letters fill about the middle three fifths of a line.
  const names = labels.map((label) => ({
    ...label,
    points: spineOf(label),
    radius: 0.3 * label.height,
  }));
  const touch = (a, b) =>
    a.points.some(([x, y]) =>
      b.points.some((to) => Math.hypot(to[0] - x, to[1] - y) < a.radius + b.radius),
    );
  return names.flatMap((name, index) =>
    [...names.slice(index + 1), ...discs]
      .filter((other) => touch(name, other))
      .map((other) => `${name.text} and ${other.text}`),
  );
}

function describeAnyRegister(open) {
  let register;
  beforeAll(() => (register = open()));

  test.each([3, 5.5, 7, 9, 12, 14.5, 15.5, 17])(
    'no name touches another or a marker at zoom %d',
    (zoom) => {
      const view = look(register, LINCOLN, zoom);
      expect(view.labels.length).toBeGreaterThan(0);
      expect(clashesIn(view)).toEqual([]);
    },
  );

  test.each([40, 0, -30])('a screen with %i points in sight is still drawn', (height) => {
    const screen = boxInView({ ...LINCOLN, zoom: 15 }, { width: 320, height });
    const view = look(register, LINCOLN, 15, { screen });
    expect(view.layers.street).toBeDefined();
    expect(textsOf(view, 'route')).toEqual([]);
  });

  test('no name is put where something stands over the ground', () => {
    const { box, labels } = look(register, LINCOLN, 16);
    const hidden = [[box[0], box[1], box[2], LINCOLN.y]];
    const isNorth = ({ top }) => top < (LINCOLN.y - box[1]) * scaleAt(16) - 3;
    const moved = look(register, LINCOLN, 16, { hidden }).labels;
    expect(labels.some(isNorth)).toBe(true);
    expect(moved.length).toBeGreaterThan(0);
    expect(moved.filter(isNorth)).toEqual([]);
  });

  test('the query names streets and tells water from land', () => {
    const { labels } = answerView(register, { view: [-77.056, 38.885, -77.044, 38.9] });
    expect(labels.filter((text) => / (St|Ave)\b/.test(text)).length).toBeGreaterThan(3);
    expect(answerGround(register, { ground: [38.885, -77.057] })).toEqual({ water: true });
    expect(answerGround(register, { ground: [38.8893, -77.0502] })).toEqual({ water: false });
    expect(() => answerGround(register, { ground: [-77, 200] })).toThrow('[lat, lon]');
  });

  test('a state and a road are marked only when asked for', () => {
    const nevada = (marks) => look(register, at(39, -117), 6, marks);
    const marked = nevada({ markedState: 'NV', markedRoad: { road: 'US 95', stateCode: 'NV' } });
    expect(marked.state.path).toMatch(/^M[-\d.,Mm]+$/);
    const highways = ['national', 'interstate'].flatMap((layer) =>
      linesOf(marked.layers[layer], marked),
    );
    const points = linesOf(marked.road, marked).flat();
    expect(points.length).toBeGreaterThan(5);
    // Two points on the screen, at this zoom.
    expect(points.filter(([x, y]) => metersFrom(highways, { x, y }) > 3800)).toEqual([]);
    expect(nevada({ markedRoad: { road: 'US 1', stateCode: 'NV' } })).toMatchObject({
      state: undefined,
      road: null,
    });
  });
}

// The sample has no file of shores, so its land is the installed atlas's.
describe('the sample', () => {
  describeAnyRegister(openSampleRegister);

  test('has land, lakes and sea with no file of shores', () => {
    const { ground } = openSampleRegister();
    const spots = {
      kansas: [38.5, -98],
      canada: [51, -105],
      lakeMichigan: [43, -87],
      atlantic: [35, -70],
    };
    const wet = Object.keys(spots).filter((name) => isWaterAt(ground, at(...spots[name])));
    expect(wet).toEqual(['lakeMichigan', 'atlantic']);
  });
});

describeWithSharedData('the real register', () => {
  describeAnyRegister(openRealRegister);

  let register;
  beforeAll(() => (register = openRealRegister()));

  test.each([
    ['the Potomac at Hains Point', 38.85, -77.028],
    ['the Potomac at Memorial Bridge', 38.8865, -77.056],
    ['the Potomac at Mount Vernon', 38.7, -77.085],
    ['the Potomac where the District ends', 38.79, -77.03],
    ['the Potomac at Quantico', 38.51, -77.275],
    ['the Potomac at Coles Point', 38.18, -76.62],
    ['San Francisco Bay', 37.72, -122.3],
    ['the Golden Gate', 37.818, -122.478],
    ['Suisun Bay', 38.075, -122.06],
    ['the Hudson at Nyack', 41.1, -73.89],
    ['Lake Tahoe', 39.1, -120.03],
  ])('%s is water at every zoom', (_name, lat, lon) => {
    for (let zoom = 2; zoom <= 19; zoom += 0.5) {
      expect([zoom, isWaterAt(register.ground, at(lat, lon), zoom)]).toEqual([zoom, true]);
    }
  });

  test.each([
    ['the Bay Bridge', at(37.787, -122.39), at(37.8215, -122.33)],
    ['I-295 where the District’s streets end', at(38.8645, -76.9945), at(38.795, -77.016)],
  ])('%s is unbroken as streets take over', (_name, start, end) => {
    const box = growBox(boxOfPositions([start, end]), 80_000);
    for (const zoom of [13, 13.5, 14, 15]) {
      const view = look(register, start, zoom, { box });
      const lines = ['interstate', 'freeway'].flatMap((layer) => linesOf(view.layers[layer], view));
      const first = minBy(lines, (line) => metersFrom([line], start));
      // Lines nearer than their own width touch, as a freeway's two carriageways do.
      const width = roadWidth('interstate', zoom) / scaleAt(zoom) / unitsPerMeter(start.y);
      expect(metersFrom(joinedTo([first], lines, width), end)).toBeLessThan(200);
    }
  });

  test('fewer than one building in a hundred stands in water', () => {
    const buildings = register.all(
      "SELECT lat, lon FROM Place WHERE kind = 'building' AND lat AND rank % 40 = 0",
    );
    const wet = buildings.filter((each) => isWaterAt(register.ground, project(each)));
    expect(wet.length / buildings.length).toBeLessThan(0.01);
  });

  test('Alcatraz, which the file of shores leaves out, is an island', () => {
    expect(isWaterAt(register.ground, at(37.8267, -122.4228))).toBe(false);
    expect(isWaterAt(register.ground, at(37.82, -122.4228))).toBe(true);
  });

  test('a state on the screen is named whole or not at all', () => {
    const camera = { ...at(34, -94.6), zoom: 3.1 };
    const [screen, box] = [0, 200].map((past) =>
      boxInView(camera, { width: 390, height: 600 }, past),
    );
    const names = textsOf(look(register, camera, camera.zoom, { screen, box }), 'state');
    expect(names).toContain('Puerto Rico');
    expect(names.join()).not.toContain('Virgin Islands');
  });

  test('the Northeast names its big cities', () => {
    const { labels } = answerView(register, { view: [-77.5, 38.5, -70, 43] });
    expect(labels).toEqual(expect.arrayContaining(['New York', 'Philadelphia', 'Boston']));
  });

  test.each([6, 7.5, 9, 11, 13, 16])(
    'US 50 is numbered east of Austin, Nevada at zoom %d',
    (zoom) => {
      expect(textsOf(look(register, at(39.531, -116.317), zoom), 'route')).toContain('US 50');
    },
  );

  test.each([5, 5.5, 6, 6.5, 8])('a marked road carries its own shield at zoom %d', (zoom) => {
    const markedRoad = { road: 'US 50', stateCode: 'NV' };
    const onlyIds = placesAlong(register, 'US 50', 'NV').map(({ refNumber }) => refNumber);
    const view = look(register, at(39.3, -117), zoom, { markedRoad, onlyIds });
    expect(textsOf(view, 'route')).toContain('US 50');
  });

  test.each([
    ['Georgetown', 38.9053, -77.0603, 'M St NW'],
    ['downtown San Francisco', 37.79, -122.403, 'Sutter St'],
    ['Floyd', 36.9112, -80.32, 'Locust St'],
  ])('the streets of %s are named', (_name, lat, lon, street) => {
    const names = textsOf(look(register, at(lat, lon), 16), 'street');
    expect(names.length).toBeGreaterThan(5);
    expect(names.join()).toContain(street);
  });
});
