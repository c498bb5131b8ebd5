import PropTypes from 'prop-types';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/Marker_styles.js';
import { TOUCH_TARGET } from '../../theme/sizes.js';
import { boxHolds, boxInView } from '../../domain/map/camera.js';
import { project } from '../../domain/map/mercator.js';
import { placeShape } from '../place/placeShape.js';
import { mapShape } from './mapShapes.js';
import Marker, { Pin } from './Marker.js';

/** The pin of the place that a card or a page is about. */
export function ChosenPin({ place, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.spot, styles.still, style]} aria-hidden testID="map-chosen">
      <Pin kind={place.kind} isLandmark={place.isLandmark} isChosen />
    </View>
  );
}

ChosenPin.propTypes = { place: placeShape.isRequired, style: PropTypes.any };

/** Clusters, pins and the user's position. `offsetOf` turns a position into `{ left, top }`. */
export default function MarkerLayer({ map, places, position, offsetOf, onPress }) {
  const styles = useStyles();
  const { camera, size, chosen } = map;
  const markers = [...places.clusters, ...places.pins];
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
  const [user, choice] = [position, chosen].map((each) => each && project(each));

  return (
    <>
      {markers.map(({ key, x, y, runs, ...details }) => (
        <Marker
          key={key}
          id={key}
          isOnScreen={boxHolds(screen, { x, y })}
          isChosen={key === chosenCluster?.key}
          onPress={press}
          {...offsetOf({ x, y })}
          {...details}
        />
      ))}
      {choice && !chosenCluster && boxHolds(surroundings, choice) && (
        <ChosenPin place={chosen} style={offsetOf(choice)} />
      )}
      {user && boxHolds(surroundings, user) && (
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
  places: PropTypes.shape({ clusters: PropTypes.array, pins: PropTypes.array }).isRequired,
  position: PropTypes.object,
  offsetOf: PropTypes.func.isRequired,
  onPress: PropTypes.func.isRequired,
};
