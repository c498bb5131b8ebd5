import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCountInBox } from '../../hooks/map/useMapQueries.js';
import { useMapView } from '../../hooks/map/useMapView.js';
import { styles } from '../../styles/MapPage_styles.js';
import { countOf } from '../../utils/format.js';
import Screen from '../common/Screen.js';
import MapExplorer from './MapExplorer.js';

function describeCount(count) {
  if (count === null) return 'Drawing the map';
  return count === 0 ? 'No places in view. Try zooming out' : `${countOf(count, 'place')} in view`;
}

/** A screen of map, opened on `focus`, with a count of the places in view. */
export default function MapPage({ focus, isRoot }) {
  const insets = useSafeAreaInsets();
  const map = useMapView(focus);
  const subtitle = describeCount(useCountInBox(map.box));
  return (
    <Screen
      title={focus.title}
      titleLines={2}
      subtitle={subtitle}
      isRoot={isRoot}
      testID="map-screen"
    >
      <View style={styles.area} onLayout={map.onLayout} testID="map-area">
        {map.camera && (
          <MapExplorer map={map} offersRegions={isRoot} bottomInset={isRoot ? 0 : insets.bottom} />
        )}
      </View>
    </Screen>
  );
}

MapPage.propTypes = {
  focus: PropTypes.shape({ title: PropTypes.string.isRequired }).isRequired,
  isRoot: PropTypes.bool,
};
