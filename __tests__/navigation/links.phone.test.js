import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';

test('a link to a place opens above Browse', async () => {
  await renderApp('/place/66000523');
  expect(screen.getByRole('heading', { name: 'Brooklyn Bridge' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByTestId('browse-screen')).toBeOnTheScreen();
});

test('an unknown reference number says so', async () => {
  await renderApp('/place/99999999');
  expect(screen.getByText('No listed place has the number 99999999')).toBeOnTheScreen();
});
