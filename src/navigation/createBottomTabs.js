import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStyles } from '../styles/BottomBar_styles.js';
import BottomBar from './BottomBar.js';

/** Mounts a tab when it is first opened, and then keeps it as the user left it. */
function BottomTabs(options) {
  const styles = useStyles();
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    options,
  );
  const current = state.routes[state.index];
  const [openedKeys, setOpenedKeys] = useState([current.key]);
  if (!openedKeys.includes(current.key)) setOpenedKeys([...openedKeys, current.key]);

  function select(route) {
    // A field in a hidden tab would keep the keyboard open.
    Keyboard.dismiss();
    // A stack inside the tab hears this, and returns to its top on a second tap.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current) navigation.navigate(route.name, route.params);
  }

  return (
    <NavigationContent>
      <View style={styles.scene}>
        <View style={styles.scene}>
          {state.routes
            .filter(({ key }) => openedKeys.includes(key))
            .map(({ key }) => (
              <View
                key={key}
                collapsable={false}
                aria-hidden={key !== current.key}
                style={key === current.key ? styles.shownTab : styles.hiddenTab}
              >
                {descriptors[key].render()}
              </View>
            ))}
        </View>
        <BottomBar
          tabs={state.routes.map((route) => ({
            ...descriptors[route.key].options,
            name: route.name,
            selected: route === current,
            onPress: () => select(route),
          }))}
        />
      </View>
    </NavigationContent>
  );
}

export const createBottomTabs = createNavigatorFactory(BottomTabs);
