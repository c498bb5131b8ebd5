import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ScreenBoundary from '../components/startup/ScreenBoundary.js';
import { useOfflineCopy } from '../hooks/startup/useOfflineCopy.js';
import { useGroundOpened } from '../hooks/startup/useGroundOpened.js';
import { useUserDatabaseOpened } from '../hooks/startup/useUserDatabaseOpened.js';
import { useColors } from '../theme/useTheme.js';
import { createBottomTabs } from './createBottomTabs.js';
import { linking } from './linking.js';
import { ALL_ROUTES, BROWSE_ROUTES, STACK_ROUTES, TAB_ROUTES } from './routes.js';
import { useLoadedAhead } from './useLoadedAhead.js';

const RootStack = createNativeStackNavigator();
const BrowseStack = createNativeStackNavigator();
const Tabs = createBottomTabs();

// Each screen draws its own header.
const STACK_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { formatter: () => 'Historic Places Atlas' };

const withBoundary = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

const screensOf = ({ Screen }, routes) =>
  routes.map(({ name, load, icon }) => (
    <Screen
      key={name}
      name={name}
      getComponent={() => load().default}
      options={{ icon }}
      layout={withBoundary}
    />
  ));

function BrowseTab() {
  return (
    <BrowseStack.Navigator screenOptions={STACK_OPTIONS}>
      {screensOf(BrowseStack, BROWSE_ROUTES)}
    </BrowseStack.Navigator>
  );
}

function AllTabs() {
  return (
    <Tabs.Navigator>
      <Tabs.Screen name="Browse" component={BrowseTab} options={{ icon: 'library' }} />
      {screensOf(Tabs, TAB_ROUTES)}
    </Tabs.Navigator>
  );
}

export default function AppNavigator() {
  useLoadedAhead(ALL_ROUTES);
  useUserDatabaseOpened();
  useGroundOpened();
  useOfflineCopy();
  const colors = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <RootStack.Navigator id="root" screenOptions={STACK_OPTIONS}>
        <RootStack.Screen name="Tabs" component={AllTabs} />
        {screensOf(RootStack, STACK_ROUTES)}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
