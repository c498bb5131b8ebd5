import NominationScreen from '../../screens/NominationScreen.js';

export const tabs = [];
export const screens = [
  { name: 'Nomination', path: 'place/:refNumber/nomination', component: NominationScreen },
];
