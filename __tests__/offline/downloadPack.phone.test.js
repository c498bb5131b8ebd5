import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { bytesOf, gapsAmong, unsettledAmong } from '../../src/domain/offline/contents.js';
import { loadNomination } from '../../src/services/archives/nominations/loadNomination.js';
import { findPhotos } from '../../src/services/archives/photos/findPhotos.js';
import { loadPhotoBytes } from '../../src/services/archives/photos/photoFiles.js';
import { downloadPack } from '../../src/services/offline/downloadPack.js';
import { readContents, removePack } from '../../src/services/offline/keptContents.js';
import { clearCache } from '../../src/services/settings/cache.js';
import { MILL_PAGES } from '../nomination/support.js';
import { startArchives } from '../standIns/archives.js';
import { startLibrary, surveyOf } from '../standIns/library.js';
import { makePdf } from '../standIns/makePdf.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';
import { eightStops } from './support.js';

const register = openSampleRegister();
const places = eightStops(register);
const idsOf = (some) => some.map(({ refNumber }) => refNumber);

async function connectSources(otherFiles = {}) {
  const files = {
    ...Object.fromEntries(idsOf(places).map((id) => [id, MILL_PAGES])),
    ...otherFiles,
  };
  return {
    archives: await connect(startArchives({ files })),
    library: await connect(startLibrary({ surveys: places.map((place) => surveyOf(place)) })),
  };
}

async function download({ id = 'day', some = places, onProgress = () => {} } = {}) {
  const controller = new AbortController();
  await downloadPack(
    register,
    { id, title: 'A day out', places: some },
    {
      signal: controller.signal,
      onProgress: (progress) => onProgress(progress, controller),
      onContents: () => {},
      isWanted: () => true,
    },
  );
  return readContents();
}

async function readOffline(place) {
  const photos = await findPhotos(register, place);
  await Promise.all(photos.map(({ thumbUrl }) => loadPhotoBytes(thumbUrl)));
  return { pages: (await loadNomination(place)).pages.length, photos: photos.length };
}

const keptFolder = () => Paths.document.list().find(({ name }) => name === 'kept');

// Each look at the clock finds it later, so that no test waits out the Library's minute.
beforeEach(() => {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
});
afterEach(() => jest.restoreAllMocks());

test('eight places outlast Clear cache and the system’s purge, and their size is true', async () => {
  const { archives, library } = await connectSources();
  const contents = await download();
  expect(unsettledAmong(contents, places)).toEqual([]);
  const files = keptFolder()
    .list()
    .filter(({ name }) => name !== 'contents.json');
  expect(bytesOf(contents, idsOf(places))).toBe(files.reduce((sum, { size }) => sum + size, 0));

  await clearCache({ includeGuides: true });
  Paths.cache.delete();
  await Promise.all([archives.close(), library.close()]);
  NetInfo.setConnected(false);
  for (const place of places) expect(await readOffline(place)).toEqual({ pages: 5, photos: 3 });
});

test('a download that was stopped midway goes on with nothing fetched twice', async () => {
  const { archives, library } = await connectSources();
  const stopped = await download({
    onProgress: ({ label }, controller) => label.startsWith('4 of') && controller.abort(),
  });
  expect(unsettledAmong(stopped, places)).toHaveLength(5);
  expect(gapsAmong(stopped, places)).toEqual([]);

  expect(unsettledAmong(await download(), places)).toEqual([]);
  const asked = [...archives.requests, ...library.requests].map(({ url }) => url.href);
  expect(new Set(asked).size).toBe(asked.length);
});

test('a failure stops nothing else, is named, and is all that the next run asks for', async () => {
  const [first, second, third] = places;
  const { archives, library } = await connectSources({
    [first.refNumber]: null,
    [second.refNumber]: ['', ''],
  });
  library.fail('unavailable', `zz${third.refNumber}/photos/2p`);

  const contents = await download();
  expect(gapsAmong(contents, places)).toEqual([
    { place: first, problems: ['Nomination: It has not been digitized.'] },
    { place: second, problems: [expect.stringMatching(/scan with no text/)] },
    { place: third, problems: ['Photographs: The Library of Congress is not answering'] },
  ]);
  expect(unsettledAmong(contents, places)).toEqual([third]);

  library.recover();
  const sent = [archives.requests.length, library.requests.length];
  expect(gapsAmong(await download(), places)).toHaveLength(2);
  expect([archives.requests.length, library.requests.length]).toEqual([sent[0], sent[1] + 1]);
});

test.each([
  ['download', 0],
  ['decline', 2],
])('large files raise one question, and "%s" holds for all', async (choice, gapCount) => {
  const large = Buffer.concat([await makePdf(MILL_PAGES), Buffer.alloc(15_100_000, ' ')]);
  const some = places.slice(0, 3);
  await connectSources({ [some[0].refNumber]: large, [some[2].refNumber]: large });
  const questions = [];
  const onProgress = ({ question }) =>
    question && questions.push(question) && question.answer(choice);

  expect(gapsAmong(await download({ some, onProgress }), some)).toHaveLength(gapCount);
  expect(questions).toHaveLength(1);
});

test('a lost signal ends the run, and blames no place', async () => {
  await connectSources();
  const contents = await download({
    onProgress: ({ label }) => label.startsWith('2 of') && NetInfo.setConnected(false),
  });
  expect(unsettledAmong(contents, places)).toHaveLength(7);
  expect(gapsAmong(contents, places)).toEqual([]);
});

test('a block by the Library is obeyed, and the nominations still arrive', async () => {
  const { library } = await connectSources();
  library.fail('tooMany');
  const contents = await download();
  expect(library.requests).toHaveLength(1);
  expect(idsOf(places).map((id) => contents.places[id].nomination.count)).toEqual(Array(8).fill(1));
});

test('removing a download keeps what another one has', async () => {
  await connectSources();
  await download({ id: 'day', some: places.slice(0, 2) });
  await download({ id: 'town', some: places.slice(1, 3) });
  await removePack('day');

  NetInfo.setConnected(false);
  await expect(findPhotos(register, places[0])).rejects.toMatchObject({ kind: 'offline' });
  expect(await readOffline(places[1])).toEqual({ pages: 5, photos: 3 });
  await removePack('town');
  expect(
    keptFolder()
      .list()
      .map(({ name }) => name),
  ).toEqual(['contents.json']);
});

test('a download killed among its photographs leaves none that cannot be removed', async () => {
  const { library } = await connectSources();
  const some = places.slice(0, 1);
  library.fail('silent', '/photos/3p');
  let stop;
  const running = download({ some, onProgress: (_, controller) => (stop = controller) });
  await waitFor(async () => {
    expect(library.requests.at(-1).url.href).toContain('/photos/3p');
    expect((await readContents()).places[some[0].refNumber].nomination.count).toBe(1);
  });

  await removePack('day');
  const left = keptFolder().list();
  stop.abort();
  await running;
  expect(left.map(({ name }) => name)).toEqual(['contents.json']);
});
