import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import AddKeyNotice from '../../src/components/ai/AddKeyNotice.js';
import AiFailureNotice from '../../src/components/ai/AiFailureNotice.js';
import { useAiAvailability } from '../../src/hooks/ai/useAiAvailability.js';
import { AiFailure } from '../../src/services/ai/AiFailure.js';
import { chooseModel, recordKeyTest } from '../../src/services/settings/aiSettings.js';
import { refreshSettings } from '../../src/store/settingsStore.js';
import { saveAiKey } from '../support/aiKey.js';
import { setOnline } from '../support/renderApp.js';

const navigation = { navigate: jest.fn() };
const show = (notice) => render(<NavigationContext value={navigation}>{notice}</NavigationContext>);

const showFailure = (failure) => {
  show(<AiFailureNotice failure={failure} onRetry={() => {}} />);
  return act(refreshSettings);
};
async function loseAndFindSignal() {
  await setOnline(false);
  await setOnline(true);
}
async function refuseKey() {
  await saveAiKey();
  await recordKeyTest('anthropic', 'invalid');
}

test('availability follows the key and the connection', async () => {
  const { result } = renderHook(useAiAvailability);
  expect(result.current).toBe('loading');
  await waitFor(() => expect(result.current).toBe('noKey'));
  await act(() => saveAiKey());
  expect(result.current).toBe('ready');
  await setOnline(false);
  expect(result.current).toBe('offline');
});

test('the call for a key leads to Settings', () => {
  show(<AddKeyNotice title="Add your key in Settings to use the guide" />);
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(navigation.navigate).toHaveBeenCalledWith('Settings');
});

test.each([
  [new AiFailure('keyRefused', 'Expired.'), ['ai-failure-settings', 'ai-retry']],
  [new AiFailure('timeout'), ['ai-retry']],
  [new AiFailure('fileUnusable', 'Too many pages.'), ['ai-retry']],
  [new Error('The app closed'), ['ai-retry']],
])('%s offers what can help', async (failure, actions) => {
  await refuseKey();
  await showFailure(failure);
  expect(screen.getByTestId('ai-failure')).toHaveTextContent(
    failure.message + (failure.reason ?? ''),
    { exact: false },
  );
  expect(screen.queryAllByRole('button').map(({ props }) => props.testID)).toEqual(actions);
});

test.each([
  ['keyRefused', 'a new key', () => act(() => saveAiKey())],
  ['noCredit', 'a new key', () => act(() => saveAiKey())],
  ['busy', 'a call that succeeds', () => act(() => recordKeyTest('anthropic', 'ok'))],
  ['modelGone', 'another model', () => act(() => chooseModel('anthropic', 'claude-opus-5-6'))],
  ['offline', 'a signal that is back', loseAndFindSignal],
])('the notice of %s does not outlive %s', async (kind, _, cure) => {
  await refuseKey();
  await showFailure(new AiFailure(kind));
  expect(screen.getByTestId('ai-failure')).toBeOnTheScreen();
  await cure();
  expect(screen.queryByTestId('ai-failure')).toBeNull();
});

test('a refused key is still refused under another model', async () => {
  await refuseKey();
  await showFailure(new AiFailure('keyRefused'));
  await act(() => chooseModel('anthropic', 'claude-opus-5-6'));
  expect(screen.getByText('Key was refused')).toBeOnTheScreen();
});
