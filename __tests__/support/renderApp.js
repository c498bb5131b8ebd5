import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App.js';

/** Starts the whole app, with its real navigator and the sample register, at a link. */
export async function renderApp(path = '/') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`historicplaces://${path}`);
  render(<App />);
  await waitForElementToBeRemoved(() => screen.queryByText('Opening the register'));
  await screen.findAllByRole('heading');
}

export const setOnline = (isOnline) => act(() => NetInfo.setConnected(isOnline));
