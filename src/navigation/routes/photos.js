import PhotoScreen from '../../screens/PhotoScreen.js';
import ThenAndNowScreen from '../../screens/ThenAndNowScreen.js';

export const tabs = [];
export const screens = [
  { name: 'Photo', path: 'place/:refNumber/photo/:photoId', component: PhotoScreen },
  { name: 'ThenAndNow', path: 'place/:refNumber/then-and-now', component: ThenAndNowScreen },
];
