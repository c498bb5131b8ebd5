import PassportScreen from '../../screens/PassportScreen.js';
import VisitScreen from '../../screens/VisitScreen.js';

export const tabs = [
  { name: 'Passport', path: 'passport', icon: 'ribbon', component: PassportScreen },
];
export const screens = [{ name: 'Visit', path: 'visit/:id', component: VisitScreen }];
