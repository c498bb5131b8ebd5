import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { renderApp } from '../support/renderApp.js';

const ancestorsOf = (view) => (view ? [view, ...ancestorsOf(view.parent)] : []);

test('a tab that was left keeps its native views, out of sight and out of reach', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderApp('/map');
  await screen.findByTestId('map-screen');
  fireEvent.press(screen.getByTestId('tab-passport'));
  await screen.findByTestId('import-passport');

  expect(screen.queryByTestId('map-screen')).toBeNull();
  const styles = ancestorsOf(screen.getByTestId('map-screen', { includeHiddenElements: true })).map(
    (view) => StyleSheet.flatten(view.props.style),
  );
  expect(styles).not.toContainEqual(expect.objectContaining({ display: 'none' }));
  expect(styles).toContainEqual(expect.objectContaining({ opacity: 0, pointerEvents: 'none' }));
  expect(dismiss).toHaveBeenCalled();
});
