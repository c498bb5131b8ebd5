import GuideScreen from '../../screens/GuideScreen.js';

export const tabs = [];
export const screens = [
  { name: 'Guide', path: 'place/:refNumber/guide/:view?', component: GuideScreen },
];
