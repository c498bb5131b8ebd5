import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../support/renderApp.js';

/** For queries: what is drawn on the map is hidden from screen readers. */
export const DRAWN = { includeHiddenElements: true };
const AREA = { x: 0, y: 0, width: 390, height: 700 };
// What the filters above and the buttons below leave, with the same middle as the whole.
const OPENING = { x: 0, y: 60, width: 390, height: 580 };
export const MIDDLE = { x: 195, y: 350 };

export const layOut = (testID, layout = AREA) =>
  fireEvent(screen.getByTestId(testID, DRAWN), 'layout', { nativeEvent: { layout } });

/** Gives the map on the screen its size, as a phone would, and waits until it is drawn. */
export async function layOutMap() {
  await screen.findByTestId('map-area');
  layOut('map-area');
  layOut('map-opening', OPENING);
  await screen.findByTestId('bundled-map');
  await act(async () => {});
}

export async function openMap(path) {
  await renderApp(path);
  await layOutMap();
}

export const press = (testID) => fireEvent.press(screen.getByTestId(testID));

const perform = (testId, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(testId), events));

export const tapGround = (point) =>
  perform(
    'map-tap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point })),
  );

export const drag = (right, down = 0) =>
  perform(
    'map-pan',
    [0, 0, 1].map((share) => ({ translationX: right * share, translationY: down * share })),
  );

/**
 * Taps the pin in the middle of the map, `away` points from its centre. On Android, gesture-handler
 * looks through any view with no background, so the ground hears of a tap beside the icon too.
 */
export async function tapMiddlePinAsAndroid(refNumber, away) {
  press(`map-pin-${refNumber}`);
  await tapGround({ x: MIDDLE.x + away, y: MIDDLE.y - away });
}
