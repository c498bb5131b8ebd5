import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import App from '../../App.js';
import { project } from '../../src/domain/map/mercator.js';
import { isWaterAt } from '../../src/services/ground/groundAt.js';
import { describeRegister } from '../../src/services/register/about.js';
import { openRegister } from '../../src/services/register/openRegister.js';
import { renderApp } from '../support/renderApp.js';

const folder = () => new Directory(Paths.cache, 'register');
const copies = () => folder().list();

async function damageCopy(damage) {
  await openRegister();
  const [copy] = copies();
  copy.write(damage(await copy.bytes()));
}

afterEach(() => jest.restoreAllMocks());

test("an older release's copy is replaced by one named for this register", async () => {
  folder().create();
  new File(folder(), 'register-older.db').write('older');
  await openRegister();
  expect(copies().map(({ name }) => name)).toEqual([`register-${copies()[0].md5}.db`]);
});

test('a good copy is not made again', async () => {
  await openRegister();
  const copy = jest.spyOn(File.prototype, 'copy');
  await openRegister();
  expect(copy).not.toHaveBeenCalled();
});

test('a half-copied register is copied again', async () => {
  await damageCopy((bytes) => bytes.slice(0, bytes.length / 2));
  expect(describeRegister(await openRegister()).sample).toBe(true);
});

test('damage inside the copy fails one screen, which offers to mend it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const AFTER_THE_SCHEMA = 4 * 4096;
  await damageCopy((bytes) => bytes.fill(0xff, AFTER_THE_SCHEMA));

  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: /Check and restart|Try again/ }));
  expect(await screen.findByTestId('state-row-NY')).toBeOnTheScreen();
});

test('a copy that fails, as on a full disk, can be tried again', async () => {
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementationOnce(async (partial) => partial.write('half'));
  render(<App />);
  expect(await screen.findByText('The register could not be opened')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByTestId('state-row-NY')).toBeOnTheScreen();
});

test('the cache holds one copy of each database, and no spare of an earlier release', async () => {
  new File(Paths.cache, 'ExponentAsset-0123abcd.db').write('left by an earlier release');
  await (await openRegister()).openGround();
  const filesIn = (entry) => entry.list?.().flatMap(filesIn) ?? [entry.name];
  expect(filesIn(Paths.cache).sort()).toEqual([
    expect.stringMatching(/^ground-\w+\.db$/),
    expect.stringMatching(/^register-\w+\.db$/),
  ]);
});

test('both databases are copied again after the system has emptied the cache', async () => {
  await (await openRegister()).openGround();
  Paths.cache.delete();
  const register = await openRegister({ verify: true });
  expect(describeRegister(register).sample).toBe(true);
  expect(isWaterAt(await register.openGround(), project({ lat: 35, lon: -60 }))).toBe(true);
});

test('checking the register mends damage inside the ground too', async () => {
  await (await openRegister()).openGround();
  const [copy] = new Directory(Paths.cache, 'ground').list();
  copy.write((await copy.bytes()).fill(0xff, 20_000));
  const ground = await (await openRegister({ verify: true })).openGround();
  expect(isWaterAt(ground, project({ lat: 38.5, lon: -98 }))).toBe(false);
});
