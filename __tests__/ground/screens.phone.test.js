import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { DRAWN, layOut, openMap } from '../map/openMap.js';
import { renderApp } from '../support/renderApp.js';

afterEach(() => jest.restoreAllMocks());

async function openSmallMap(refNumber) {
  await renderApp(`/place/${refNumber}`);
  await screen.findByTestId('place-map', DRAWN);
  layOut('place-map', { x: 0, y: 0, width: 358, height: 180 });
  await screen.findByTestId('map-layer-land', DRAWN);
}

test("Place Detail's small map shows the place's own streets", async () => {
  await openSmallMap('66000030');
  expect(screen.getByText('Cobble St', DRAWN)).toBeTruthy();
  expect(screen.queryByText(/No streets/)).toBeNull();
});

test("a name's halo has the offset without which iOS draws none", async () => {
  await openSmallMap('66000030');
  expect(screen.getByText('Cobble St', DRAWN)).toHaveStyle({
    textShadowOffset: { width: 0, height: 0 },
  });
});

test('where the build has no streets, the small map says so and shows the highways', async () => {
  await openSmallMap('81000382');
  expect(screen.getByText(/No streets here/)).toBeOnTheScreen();
  expect(screen.getByTestId('map-layer-national', DRAWN)).toBeTruthy();
});

test("a state's map marks that state", async () => {
  await openMap('/map/show?state=NV');
  expect(await screen.findByTestId('map-marked-state', DRAWN)).toBeTruthy();
});

test('with no room for the ground the pins still show, and it can be tried again', async () => {
  const { rename } = File.prototype;
  const failing = jest.spyOn(File.prototype, 'rename').mockImplementation(function (name) {
    if (name.startsWith('ground')) throw new Error('No space left on device');
    rename.call(this, name);
  });
  await openMap('/map/show?place=66000030');
  expect(screen.getByTestId('map-pin-66000030')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-layer-land', DRAWN)).toBeNull();

  failing.mockRestore();
  fireEvent.press(await screen.findByRole('button', { name: /Try again/ }));
  expect(await screen.findByTestId('map-layer-street', DRAWN)).toBeTruthy();
});
