import { act, fireEvent, screen } from '@testing-library/react-native';
import { PROVIDERS } from '../../src/data/providers.js';
import { renderApp } from '../support/renderApp.js';

export async function press(testID) {
  const control = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(control));
}

export const typeKey = (text) => fireEvent.changeText(screen.getByTestId('key-field'), text);

export async function openSettings() {
  await renderApp('/settings');
  await screen.findByTestId('key-field');
  await screen.findByTestId('cache-contents');
}

export async function switchTo(provider) {
  await press(`provider-${provider}`);
  await screen.findByLabelText(`${PROVIDERS[provider].name} API key`);
}
