import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { findPhotos } from '../../src/services/archives/photos/findPhotos.js';
import { loadPhotoBytes } from '../../src/services/archives/photos/photoFiles.js';
import { findPlace } from '../../src/services/register/places.js';
import { clearDownloads, saveJsonDownload } from '../../src/services/storage/downloads.js';
import { PHOTOGRAPH, RIGHTS, startLibrary, surveyOf } from '../standIns/library.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';
import { closeUserDatabase } from '../storage/support.js';

const register = openSampleRegister();
const place = findPlace(register, '85002934');
const find = (options) => findPhotos(register, place, options);
const connectLibrary = () => connect(startLibrary({ surveys: [surveyOf(place)] }));

afterEach(() => jest.restoreAllMocks());

test('two callers share one look-up, which is kept for use offline', async () => {
  const library = await connectLibrary();
  const [photos] = await Promise.all([find(), find()]);
  expect(photos.map(({ date }) => date)).toEqual(['March 23, 1934', null, null]);
  expect(photos[0].rightsNote).toBe(RIGHTS);
  expect(library.catalogRequests()).toHaveLength(2);
  await loadPhotoBytes(photos[0].fullUrl);

  NetInfo.setConnected(false);
  expect(await find()).toEqual(photos);
  expect((await loadPhotoBytes(photos[0].fullUrl)).bytes).toHaveLength(PHOTOGRAPH.length);
  await expect(loadPhotoBytes(photos[1].fullUrl)).rejects.toMatchObject({ kind: 'offline' });
});

test('with no survey, only pictures of this place in this town are taken', async () => {
  const pictures = [
    { id: '1', title: 'John N. Bagley House, Lansing, Michigan' },
    { id: '2', title: 'John N. Bagley House, Detroit, Michigan' },
  ];
  await connect(startLibrary({ pictures }));
  expect((await find()).map(({ id }) => id)).toEqual(['2']);
});

test('an amendment to a withheld site is never searched for', async () => {
  const library = await connectLibrary();
  expect(await findPhotos(register, findPlace(register, '93001622'))).toEqual([]);
  expect(library.requests).toEqual([]);
});

test.each([
  ['unavailable', 'notAnswering'],
  ['wrongShape', 'notAnswering'],
  ['cutOff', 'cutOff'],
])('%s is reported as %s, and is not remembered', async (failure, kind) => {
  const library = await connectLibrary();
  library.fail(failure);
  await expect(find()).rejects.toMatchObject({ kind });
  library.recover();
  expect(await find()).toHaveLength(3);
});

test('a survey that the Library cannot find is a failure, and is not remembered', async () => {
  const library = await connectLibrary();
  library.fail('notFound', '/item/');
  await expect(find()).rejects.toMatchObject({ kind: 'notFound' });
  library.recover();
  expect(await find()).toHaveLength(3);
});

test('a survey of 85 photographs gives all 85, also where release 1.1.0 stored 40', async () => {
  const captions = Array.from({ length: 85 }, (_, index) => `VIEW ${index}`);
  const library = await connect(startLibrary({ surveys: [{ ...surveyOf(place), captions }] }));
  const photos = await find();
  expect(photos).toHaveLength(85);

  await saveJsonDownload('photos-85002934.json', {
    photos: photos.slice(0, 40),
    checkedAt: Date.now(),
  });
  library.fail('unavailable');
  expect(await find()).toHaveLength(40);
  library.recover();
  expect(await find()).toHaveLength(85);
});

test('a Library that says nothing times out', async () => {
  (await connectLibrary()).fail('silent');
  const wait = setTimeout;
  jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((run, ms) => wait(run, ms === 60_000 ? 50 : ms));
  await expect(find()).rejects.toMatchObject({ kind: 'timeout' });
});

test('a cut-off image and a full disk store nothing and lose nothing', async () => {
  const library = await connectLibrary();
  const photos = await find();
  const load = () => loadPhotoBytes(photos[0].fullUrl);
  library.fail('cutOff');
  await expect(load()).rejects.toMatchObject({ kind: 'cutOff' });
  library.recover();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(load()).rejects.toMatchObject({ kind: 'notSaved' });
  expect((await load()).bytes).toHaveLength(PHOTOGRAPH.length);
  expect(await find()).toEqual(photos);
});

test.each(['tooMany', 'challenge', 'captcha'])(
  '%s stops requests for an hour, across a restart',
  async (failure) => {
    const library = await connectLibrary();
    library.fail(failure);
    await expect(find()).rejects.toMatchObject({ kind: 'blocked' });
    library.recover();
    await closeUserDatabase();
    await expect(find()).rejects.toMatchObject({ kind: 'blocked' });
    expect(library.requests).toHaveLength(1);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 62 * 60_000);
    expect(await find()).toHaveLength(3);
  },
);

test('the 17th request in a minute waits, across restarts, and is dropped when left', async () => {
  const library = await connectLibrary();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (let visit = 0; visit < 8; visit += 1) {
    await find();
    await Promise.all([clearDownloads(), closeUserDatabase()]);
  }
  const leaving = new AbortController();
  setTimeout(() => leaving.abort(), 300);
  await expect(find({ signal: leaving.signal })).rejects.toMatchObject({ kind: 'cancelled' });
  expect(library.requests).toHaveLength(16);

  now.mockReturnValue(Date.now() + 60_000);
  expect(await find()).toHaveLength(3);
  expect(library.requests).toHaveLength(18);
});
