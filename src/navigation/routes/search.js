import NearbyScreen from '../../screens/NearbyScreen.js';
import SearchScreen from '../../screens/SearchScreen.js';
import TaggedScreen from '../../screens/TaggedScreen.js';

export const tabs = [{ name: 'Search', path: 'search', icon: 'search', component: SearchScreen }];

export const screens = [
  { name: 'Nearby', path: 'nearby', component: NearbyScreen },
  { name: 'Tagged', path: 'tagged/:field/:value', component: TaggedScreen },
];
