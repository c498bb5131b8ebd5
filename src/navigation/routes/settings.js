import SettingsScreen from '../../screens/SettingsScreen.js';

export const tabs = [];
export const screens = [{ name: 'Settings', path: 'settings', component: SettingsScreen }];
