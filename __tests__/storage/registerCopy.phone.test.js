import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import App from '../../App.js';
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
