import { act, fireEvent, screen } from '@testing-library/react-native';
import { findPlace } from '../../src/services/register/places.js';
import { markVisited } from '../../src/services/passport/visits.js';
import { openSampleRegister } from '../support/registers.js';

export const subtitle = () => screen.getByTestId('header-subtitle');
export const press = (testID) => act(async () => fireEvent.press(screen.getByTestId(testID)));
export const type = (text) => fireEvent.changeText(screen.getByTestId('narrow-field'), text);

// FlashList reuses its cells, so their order in the tree is not their order on screen.
const indexOf = (node) => node.props.index ?? indexOf(node.parent);

/** The place rows on screen, from the top. */
export const shownRows = () =>
  screen.queryAllByTestId(/^place-row-/).sort((a, b) => indexOf(a) - indexOf(b));
export const shownPlaces = () =>
  shownRows().map(({ props }) => props.testID.replace('place-row-', ''));

export async function visit(...refNumbers) {
  for (const refNumber of refNumbers) await markVisited(findPlace(openSampleRegister(), refNumber));
}
