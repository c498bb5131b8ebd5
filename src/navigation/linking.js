import { createURL } from 'expo-linking';
import { BROWSE_ROUTES, STACK_ROUTES, TAB_ROUTES } from './routes.js';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** The same links on the web and on a phone. Each opens above Browse, so Back always has a home. */
export const linking = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Browse: { initialRouteName: 'States', screens: pathsOf(BROWSE_ROUTES) },
          ...pathsOf(TAB_ROUTES),
        },
      },
      ...pathsOf(STACK_ROUTES),
    },
  },
};
