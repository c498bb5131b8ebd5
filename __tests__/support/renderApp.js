import NetInfo from '@react-native-community/netinfo';
import {
  act,
  fireEvent,
  render,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App.js';
import { ALL_ROUTES } from '../../src/navigation/routes.js';

// Loaded now, so that Babel's first pass over a screen is not counted against a test's wait for it.
ALL_ROUTES.forEach(({ load }) => load());

/** Starts the whole app, with its real navigator and the sample register, at a link. */
export async function renderApp(path = '/') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`historicplaces://${path}`);
  render(<App />);
  await waitForElementToBeRemoved(() => screen.queryByText('Opening the register'));
  await screen.findAllByRole('heading');
}

export const setOnline = (isOnline) => act(() => NetInfo.setConnected(isOnline));

export const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));
