import NotFound from '../components/common/NotFound.js';
import BrowseScreen from '../screens/BrowseScreen.js';
import GuideScreen from '../screens/GuideScreen.js';
import IdentifyScreen from '../screens/IdentifyScreen.js';
import MapListScreen from '../screens/MapListScreen.js';
import MapScreen, { MapFocusScreen } from '../screens/MapScreen.js';
import NearbyScreen from '../screens/NearbyScreen.js';
import NominationScreen from '../screens/NominationScreen.js';
import PassportScreen from '../screens/PassportScreen.js';
import PhotoScreen from '../screens/PhotoScreen.js';
import PlaceScreen from '../screens/PlaceScreen.js';
import SearchScreen from '../screens/SearchScreen.js';
import SettingsScreen from '../screens/SettingsScreen.js';
import StateScreen from '../screens/StateScreen.js';
import TaggedScreen from '../screens/TaggedScreen.js';
import ThenAndNowScreen from '../screens/ThenAndNowScreen.js';
import TownScreen from '../screens/TownScreen.js';
import VisitScreen from '../screens/VisitScreen.js';

/** The drill-down inside the Browse tab. */
export const BROWSE_ROUTES = [
  { name: 'States', path: '', component: BrowseScreen },
  { name: 'State', path: 'state/:state', component: StateScreen },
  { name: 'Town', path: 'state/:state/:town', component: TownScreen },
];

/** The tabs after Browse, each with its Ionicons name. */
export const TAB_ROUTES = [
  { name: 'Search', path: 'search', icon: 'search', component: SearchScreen },
  { name: 'Map', path: 'map', icon: 'map', component: MapScreen },
  { name: 'Identify', path: 'identify', icon: 'camera', component: IdentifyScreen },
  { name: 'Passport', path: 'passport', icon: 'ribbon', component: PassportScreen },
];

/** Screens that cover the bottom bar. */
export const STACK_ROUTES = [
  { name: 'Place', path: 'place/:refNumber', component: PlaceScreen },
  { name: 'Guide', path: 'place/:refNumber/guide/:view?', component: GuideScreen },
  { name: 'Nomination', path: 'place/:refNumber/nomination', component: NominationScreen },
  { name: 'Photo', path: 'place/:refNumber/photo/:photoId', component: PhotoScreen },
  { name: 'ThenAndNow', path: 'place/:refNumber/then-and-now', component: ThenAndNowScreen },
  { name: 'Nearby', path: 'nearby', component: NearbyScreen },
  { name: 'Tagged', path: 'tagged/:field/:value', component: TaggedScreen },
  { name: 'MapFocus', path: 'map/show', component: MapFocusScreen },
  { name: 'MapList', path: 'map/list', component: MapListScreen },
  { name: 'Visit', path: 'visit/:id', component: VisitScreen },
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  { name: 'NotFound', path: '*', component: NotFound },
];
