// A screen's code is loaded when it is first needed, so that Browse waits for none of the others.

/** The drill-down inside the Browse tab. */
export const BROWSE_ROUTES = [
  { name: 'States', path: '', load: () => require('../screens/BrowseScreen.js') },
  { name: 'State', path: 'state/:state', load: () => require('../screens/StateScreen.js') },
  { name: 'Town', path: 'state/:state/:town', load: () => require('../screens/TownScreen.js') },
  {
    name: 'County',
    path: 'state/:state/county/:county',
    load: () => require('../screens/CountyScreen.js'),
  },
];

/** The tabs after Browse, each with its Ionicons name. */
export const TAB_ROUTES = [
  {
    name: 'Search',
    path: 'search',
    icon: 'search',
    load: () => require('../screens/SearchScreen.js'),
  },
  { name: 'Map', path: 'map', icon: 'map', load: () => require('../screens/MapScreen.js') },
  {
    name: 'Identify',
    path: 'identify',
    icon: 'camera',
    load: () => require('../screens/IdentifyScreen.js'),
  },
  {
    name: 'Passport',
    path: 'passport',
    icon: 'ribbon',
    load: () => require('../screens/PassportScreen.js'),
  },
];

/** Screens that cover the bottom bar. */
export const STACK_ROUTES = [
  { name: 'Place', path: 'place/:refNumber', load: () => require('../screens/PlaceScreen.js') },
  {
    name: 'Guide',
    path: 'place/:refNumber/guide/:view?',
    load: () => require('../screens/GuideScreen.js'),
  },
  {
    name: 'Nomination',
    path: 'place/:refNumber/nomination',
    load: () => require('../screens/NominationScreen.js'),
  },
  {
    name: 'Photo',
    path: 'place/:refNumber/photo/:photoId',
    load: () => require('../screens/PhotoScreen.js'),
  },
  {
    name: 'ThenAndNow',
    path: 'place/:refNumber/then-and-now',
    load: () => require('../screens/ThenAndNowScreen.js'),
  },
  {
    name: 'Inside',
    path: 'place/:refNumber/inside',
    load: () => require('../screens/InsideScreen.js'),
  },
  { name: 'Nearby', path: 'nearby', load: () => require('../screens/NearbyScreen.js') },
  { name: 'Along', path: 'along/:state/:road', load: () => require('../screens/AlongScreen.js') },
  {
    name: 'Tagged',
    path: 'tagged/:field/:value',
    load: () => require('../screens/TaggedScreen.js'),
  },
  // A town or county opened from Search, so that Back returns to the results.
  {
    name: 'FoundTown',
    path: 'search/:state/:town',
    load: () => require('../screens/TownScreen.js'),
  },
  {
    name: 'FoundCounty',
    path: 'search/:state/county/:county',
    load: () => require('../screens/CountyScreen.js'),
  },
  { name: 'Topic', path: 'topic', load: () => require('../screens/TopicScreen.js') },
  { name: 'MapFocus', path: 'map/show', load: () => require('../screens/MapFocusScreen.js') },
  { name: 'MapList', path: 'map/list', load: () => require('../screens/MapListScreen.js') },
  { name: 'Lists', path: 'lists', load: () => require('../screens/ListsScreen.js') },
  { name: 'List', path: 'lists/:id', load: () => require('../screens/ListScreen.js') },
  { name: 'Visit', path: 'visit/:id', load: () => require('../screens/VisitScreen.js') },
  { name: 'Settings', path: 'settings', load: () => require('../screens/SettingsScreen.js') },
  { name: 'NotFound', path: '*', load: () => require('../components/common/NotFound.js') },
];

export const ALL_ROUTES = [...BROWSE_ROUTES, ...TAB_ROUTES, ...STACK_ROUTES];
