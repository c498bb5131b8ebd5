import NotFound from '../components/common/NotFound.js';
import BrowseScreen from '../screens/BrowseScreen.js';
import PlaceScreen from '../screens/PlaceScreen.js';
import StateScreen from '../screens/StateScreen.js';
import TownScreen from '../screens/TownScreen.js';
import * as camera from './routes/camera.js';
import * as guide from './routes/guide.js';
import * as map from './routes/map.js';
import * as nomination from './routes/nomination.js';
import * as passport from './routes/passport.js';
import * as photos from './routes/photos.js';
import * as search from './routes/search.js';
import * as settings from './routes/settings.js';

// A route is `{ name, path, component }`. A tab adds an Ionicons `icon`.

const FEATURES = [search, map, camera, passport, nomination, photos, guide, settings];

/** The drill-down inside the Browse tab. */
export const BROWSE_ROUTES = [
  { name: 'States', path: '', component: BrowseScreen },
  { name: 'State', path: 'state/:state', component: StateScreen },
  { name: 'Town', path: 'state/:state/:town', component: TownScreen },
];

/** The tabs after Browse. */
export const TAB_ROUTES = FEATURES.flatMap(({ tabs }) => tabs);

/** Screens that cover the bottom bar. */
export const STACK_ROUTES = [
  { name: 'Place', path: 'place/:refNumber', component: PlaceScreen },
  ...FEATURES.flatMap(({ screens }) => screens),
  { name: 'NotFound', path: '*', component: NotFound },
];
