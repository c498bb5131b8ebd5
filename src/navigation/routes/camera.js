import IdentifyScreen from '../../screens/IdentifyScreen.js';

export const tabs = [
  { name: 'Identify', path: 'identify', icon: 'camera', component: IdentifyScreen },
];
export const screens = [];
