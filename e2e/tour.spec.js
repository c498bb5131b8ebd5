import { REF_NUMBER } from '../__tests__/guide/answers.js';
import { startLibrary, surveyOf } from '../__tests__/standIns/library.js';
import { findPlace } from '../src/services/register/places.js';
import { expectAccessible } from './support/accessibility.js';
import { saveAiKey } from './support/aiKey.js';
import { connectGuideServices } from './support/guide.js';
import { expect, shown, test } from './support/test.js';

// Written out, so that a host added to the app's own list fails here.
const EXPECTED_HOSTS = [
  'api.anthropic.com',
  'catalog.archives.gov',
  'npgallery.nps.gov',
  'tile.loc.gov',
  'www.loc.gov',
];

test.use({
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 40.74123, longitude: -73.98987 },
  viewport: { width: 820, height: 1180 },
});

test('a tour of every screen, on a tablet, is accessible and reaches only the named hosts', async ({
  page,
  context,
  connect,
  register,
  baseURL,
}) => {
  test.slow();
  const { ai, archives } = await connectGuideServices(connect);
  const library = await connect(
    startLibrary({ surveys: [surveyOf(findPlace(register, REF_NUMBER))] }),
  );
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  const sent = () => [ai, archives, library].flatMap(({ requests }) => requests);

  const tap = (testId) => shown(page.getByTestId(testId)).first().click();
  async function arriveAt(testId) {
    await expect(shown(page.getByTestId(testId)).first()).toBeVisible();
    await expectAccessible(page);
  }

  const road = register.get('SELECT road, stateCode FROM Road');
  for (const [path, screen] of [
    ['/', 'browse-screen'],
    ['/state/NY', 'state-screen'],
    ['/state/NY/Albany', 'town-screen'],
    ['/state/NY?by=county', 'state-screen'],
    ['/state/NY/county/Albany', 'county-screen'],
    [`/along/${road.stateCode}/${road.road}`, 'along-screen'],
    ['/place/66000277/inside', 'inside-screen'],
    ['/search', 'search-screen'],
    ['/topic?q=bridges', /^place-row-/],
    ['/map/show?topic=bridges', 'map-screen'],
    ['/lists', 'new-list'],
    ['/nearby', /^place-row-/],
    ['/search?q=bridge', /^place-row-/],
    ['/tagged/style/Georgian', /^place-row-/],
    ['/map', 'map-screen'],
    ['/map/show?state=NY', 'map-screen'],
    ['/map/list?box=-75,40,-73,41', 'map-list-screen'],
    ['/identify', 'identify'],
    ['/passport', 'import-passport'],
    ['/settings', 'key-field'],
  ]) {
    await page.goto(path);
    await arriveAt(screen);
  }
  expect([...origins], 'only a place makes the app reach out').toEqual([baseURL]);

  await page.goto(`/place/${REF_NUMBER}`);
  await arriveAt('thumbnail-image');
  await tap('thumbnail-image');
  await arriveAt('photo-title');
  await tap('back');
  await tap('open-nomination');
  await arriveAt('nomination-text');
  await tap('back');
  await tap(`save-${REF_NUMBER}`);
  await tap('mark-visited');
  await tap('open-visit');
  await arriveAt('save-visit');
  await tap('back');
  await tap('open-guide');
  await tap('guide-tab-events');
  await saveAiKey(page);
  await arriveAt('guide-report');
  await page.goto(`/place/${REF_NUMBER}/then-and-now`);
  await arriveAt('movable-photo');
  await page.goto('/lists/saved');
  await tap('offline');
  await tap('start-offline');
  await arriveAt('remove-offline');
  await tap('sheet-close');
  await tap('export-places');
  await arriveAt('export-gpx');

  const ownOrigins = [baseURL, ai.origin, archives.origin, library.origin];
  expect(
    [...origins].filter((origin) => origin !== 'null' && !origin.startsWith('http://127.0.0.1')),
  ).toEqual([]);
  expect([...origins]).toEqual(expect.arrayContaining(ownOrigins));
  expect(sent().filter(({ url }) => !EXPECTED_HOSTS.includes(url.host))).toEqual([]);
  expect(sent().filter(({ headers }) => headers.cookie || headers.referer)).toEqual([]);
  expect(sent().filter(({ url, body }) => /40\.741|73\.989/.test(`${url} ${body}`))).toEqual([]);
});
