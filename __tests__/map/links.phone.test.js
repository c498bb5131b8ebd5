import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';

test.each([
  ['/map/show?state=NY&state=MA', /gives “state” more than once/],
  ['/map/show?place=66000523&place=66000030', /gives “place” more than once/],
  ['/map/show?state=NY&town=Albany&town=Troy', /gives “town” more than once/],
  ['/map/show?state=ZZ', /no state or territory/],
  ['/map/show?state=NY&town=Nowhere', /no listed place in Nowhere/],
  ['/map/show?state=NY&county=Nowhere', /no listed place in Nowhere/],
  ['/map/show?state=NY&road=US 999', /no road named US 999 in New York/],
  ['/map/show?topic=zzzz', /no set of places for “zzzz”/],
  ['/map/show?town=Albany', /names no state/],
  ['/map/show?place=1', /No listed place has the number/],
  ['/map/show?lat=91&lon=0', /not a position/],
  ['/map/show?lat=40', /not a position/],
  ['/map/show?lat=north&lon=', /not a position/],
  ['/map/show', /names nothing to show/],
  ['/map/list?box=x', /names no area/],
  ['/map/list?box=1,2&box=3,4', /gives “box” more than once/],
  ['/map/list?box=1,2,3,4&zoom=far', /names no area/],
])('%s says what is wrong', async (path, message) => {
  await renderApp(path);
  expect(screen.getByText(message)).toBeOnTheScreen();
});
