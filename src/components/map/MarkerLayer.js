import PropTypes from 'prop-types';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { usePinLook } from '../../hooks/map/usePinLook.js';
import { useStyles } from '../../styles/Marker_styles.js';
import { TOUCH_TARGET } from '../../theme/sizes.js';
import { boxHolds, boxInView } from '../../domain/map/camera.js';
import { project } from '../../domain/map/mercator.js';
import { mapShape, placesShape } from './mapShapes.js';
import Marker from './Marker.js';
import Pin from './Pin.js';

/** The pin of the place that a card or a page is about, or with no place, of a bare position. */
export function ChosenPin({ place, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.spot, styles.still, style]} aria-hidden testID="map-chosen">
      <Pin {...place} isChosen />
    </View>
  );
}

ChosenPin.propTypes = { place: PropTypes.object, style: PropTypes.any };

/** Clusters, pins and the user's position. `offsetOf` turns a position into `{ left, top }`. */
export default function MarkerLayer({ map, places, position, offsetOf, hasOverscan, onPress }) {
  const styles = useStyles();
  const { camera, size, chosen, focus } = map;
  const lookOf = usePinLook(focus);
  const isAmongStops = focus.numbers?.size > 0;
  const markers = [...places.clusters, ...places.pins].filter(
    (marker) => hasOverscan || boxHolds(map.screen.box, marker),
  );
  // A chosen place inside a cluster is shown by a ring round that: a pin would cover its count.
  const chosenCluster = places.clusters.find(map.holdsChosen);

  const latestPress = useRef(null);
  useLayoutEffect(() => {
    latestPress.current = (id) => onPress(markers.find(({ key }) => key === id));
  });
  const press = useCallback((id) => latestPress.current(id), []);

  // Focus on a marker that is partly off the screen would make a browser scroll the map.
  const screen = boxInView(camera, size, -TOUCH_TARGET / 2);
  const surroundings = boxInView(camera, size, size.height);
  const [user, choice, spot] = [position, chosen, focus.spot].map((each) => {
    const at = each && project(each);
    return at && boxHolds(surroundings, at) ? at : null;
  });

  return (
    <>
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          id={marker.key}
          isOnScreen={boxHolds(screen, marker)}
          isChosen={marker === chosenCluster}
          onPress={press}
          {...offsetOf(marker)}
          {...(marker.count ? { count: marker.count, isAmongStops } : lookOf(marker))}
        />
      ))}
      {spot && <ChosenPin style={offsetOf(spot)} />}
      {choice && !chosenCluster && <ChosenPin place={lookOf(chosen)} style={offsetOf(choice)} />}
      {user && (
        <View
          role="img"
          aria-label="Your position"
          style={[styles.spot, styles.still, offsetOf(user)]}
          testID="map-user"
        >
          <View style={styles.userHalo} />
          <View style={[styles.disc, styles.user]} />
        </View>
      )}
    </>
  );
}

MarkerLayer.propTypes = {
  map: mapShape.isRequired,
  places: placesShape.isRequired,
  position: PropTypes.object,
  offsetOf: PropTypes.func.isRequired,
  hasOverscan: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
