import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeCount } from '../../domain/map/onScreen.js';
import { usePlacesInView } from '../../hooks/map/useMapQueries.js';
import { useMapView } from '../../hooks/map/useMapView.js';
import { styles } from '../../styles/MapPage_styles.js';
import Screen from '../common/Screen.js';
import MapExplorer from './MapExplorer.js';

/** A screen of map, opened on `focus`, with a count of the places in view. */
export default function MapPage({ focus, isRoot }) {
  const insets = useSafeAreaInsets();
  const map = useMapView(focus);
  const { places, count } = usePlacesInView(map);
  const total = map.selection.onlyIds?.length;
  return (
    <Screen
      title={map.title}
      titleLines={2}
      subtitle={places ? describeCount(count, total) : 'Drawing the map'}
      isRoot={isRoot}
      testID="map-screen"
    >
      <View style={styles.area} onLayout={map.onLayout} testID="map-area">
        <MapExplorer map={map} places={places} bottomInset={isRoot ? 0 : insets.bottom} />
      </View>
    </Screen>
  );
}

MapPage.propTypes = {
  focus: PropTypes.shape({ title: PropTypes.string.isRequired }).isRequired,
  isRoot: PropTypes.bool,
};
