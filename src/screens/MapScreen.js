import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NotFound from '../components/common/NotFound.js';
import Screen from '../components/common/Screen.js';
import MapExplorer from '../components/map/MapExplorer.js';
import { useCountInBox, useMapFocus } from '../hooks/useMapQueries.js';
import { useMapView } from '../hooks/useMapView.js';
import { styles } from '../styles/MapScreen_styles.js';
import { countOf } from '../utils/format.js';
import { MAINLAND_BOX } from '../utils/map/camera.js';

const WHOLE_COUNTRY = { title: 'Map', box: MAINLAND_BOX };

function describeCount(count) {
  if (count === null) return 'Drawing the map';
  return count === 0 ? 'No places in view. Try zooming out' : `${countOf(count, 'place')} in view`;
}

function MapPage({ focus, isRoot }) {
  const insets = useSafeAreaInsets();
  const map = useMapView(focus);
  const subtitle = describeCount(useCountInBox(map.box));
  return (
    <Screen title={focus.title} subtitle={subtitle} isRoot={isRoot} testID="map-screen">
      <View style={styles.area} onLayout={map.onLayout} testID="map-area">
        {map.camera && <MapExplorer map={map} bottomInset={isRoot ? 0 : insets.bottom} />}
      </View>
    </Screen>
  );
}

MapPage.propTypes = {
  focus: PropTypes.shape({ title: PropTypes.string.isRequired }).isRequired,
  isRoot: PropTypes.bool,
};

export default function MapScreen() {
  return <MapPage focus={WHOLE_COUNTRY} isRoot />;
}

/** The map opened on a place, a town or a state. */
export function MapFocusScreen({ route }) {
  const focus = useMapFocus(route.params ?? {});
  if (focus.problem) return <NotFound title={focus.problem} />;
  return <MapPage key={focus.box.join()} focus={focus} />;
}

MapFocusScreen.propTypes = { route: PropTypes.shape({ params: PropTypes.object }).isRequired };
