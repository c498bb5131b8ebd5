import MapListScreen from '../../screens/MapListScreen.js';
import MapScreen, { MapFocusScreen } from '../../screens/MapScreen.js';

export const tabs = [{ name: 'Map', path: 'map', icon: 'map', component: MapScreen }];

export const screens = [
  { name: 'MapFocus', path: 'map/show', component: MapFocusScreen },
  { name: 'MapList', path: 'map/list', component: MapListScreen },
];
