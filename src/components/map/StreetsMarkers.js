import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { MARKER_IMAGES } from '../../../assets/map/index.js';
import {
  clusterImageName,
  describeCluster,
  describePin,
  pinImageName,
} from '../../domain/map/markers.js';
import { unproject } from '../../domain/map/mercator.js';
import { usePinLook } from '../../hooks/map/usePinLook.js';
import { styles } from '../../styles/StreetsMap_styles.js';
import { mapShape, placesShape } from './mapShapes.js';
import Pin from './Pin.js';

const CENTRE = { x: 0.5, y: 0.5 };

export const toLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

/** An image by `name` wherever one will do, since child views can flicker on Android. */
function GoogleMarker({ name, at, ...markerProps }) {
  return (
    <Marker
      coordinate={toLatLng(at)}
      image={MARKER_IMAGES[name]}
      anchor={CENTRE}
      zIndex={1}
      tracksViewChanges={false}
      stopPropagation
      {...markerProps}
    />
  );
}

GoogleMarker.propTypes = { name: PropTypes.string, at: PropTypes.object.isRequired };

function GooglePin({ look, ...markerProps }) {
  const labelled = {
    ...markerProps,
    accessibilityLabel: describePin(look),
    testID: `map-pin-${look.refNumber}`,
  };
  if (look.number) {
    // Google takes one picture of a child view, so a new look needs a new marker.
    return (
      <GoogleMarker key={describePin(look)} {...labelled}>
        <View style={styles.pin}>
          <Pin {...look} />
        </View>
      </GoogleMarker>
    );
  }
  return (
    <>
      <GoogleMarker name={pinImageName(look)} {...labelled} />
      {look.isVisited && <GoogleMarker name="tick" zIndex={2} testID="map-tick" {...markerProps} />}
    </>
  );
}

GooglePin.propTypes = { look: PropTypes.object.isRequired };

/** Clusters, pins and the user's position, for Google's map. */
export default function StreetsMarkers({ map, places, position }) {
  const lookOf = usePinLook(map.focus);
  const chosenCluster = places.clusters.find(map.holdsChosen);
  const marked = chosenCluster ? unproject(chosenCluster) : (map.chosen ?? map.focus.spot);
  return (
    <>
      {places.clusters.map((cluster) => (
        <GoogleMarker
          key={cluster.key}
          name={clusterImageName(cluster.count)}
          at={unproject(cluster)}
          accessibilityLabel={describeCluster(cluster)}
          onPress={() => map.openCluster(cluster)}
          testID="map-cluster"
        />
      ))}
      {places.pins.map((pin) => (
        <GooglePin
          key={pin.refNumber}
          look={lookOf(pin)}
          at={unproject(pin)}
          onPress={() => map.choosePin(pin)}
        />
      ))}
      {marked && <GoogleMarker name="chosen" at={marked} zIndex={0} testID="map-chosen" />}
      {position && (
        <GoogleMarker
          name="user"
          at={position}
          zIndex={3}
          accessibilityLabel="Your position"
          testID="map-user"
        />
      )}
    </>
  );
}

StreetsMarkers.propTypes = {
  map: mapShape.isRequired,
  places: placesShape.isRequired,
  position: PropTypes.object,
};
