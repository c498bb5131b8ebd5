import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import MapView, { Marker, Polygon, PROVIDER_GOOGLE } from 'react-native-maps';
import { MARKER_IMAGES } from '../../../assets/map/index.js';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/settings.js';
import { styles } from '../../styles/StreetsMap_styles.js';
import { useMapColors } from '../../theme/useMapTheme.js';
import { useColors, useIsDark } from '../../theme/useTheme.js';
import { polygonsOf } from '../../utils/geo.js';
import { isSameCamera } from '../../domain/map/camera.js';
import {
  clusterImageName,
  describeCluster,
  describePin,
  pinImageName,
} from '../../domain/map/markers.js';
import { project, unproject } from '../../domain/map/mercator.js';
import { mapShape } from './mapShapes.js';

const CENTRE = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const ringToLatLngs = (ring) => ring.map(([lon, lat]) => toLatLng({ lat, lon }));
const toGoogle = (camera) => ({
  center: toLatLng(unproject(camera)),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

/** Images, not child views, which flicker and clip on Android. */
function ImageMarker({ name, at, ...markerProps }) {
  return (
    <Marker
      coordinate={toLatLng(at)}
      image={MARKER_IMAGES[name]}
      anchor={CENTRE}
      tracksViewChanges={false}
      stopPropagation
      {...markerProps}
    />
  );
}

ImageMarker.propTypes = { name: PropTypes.string.isRequired, at: PropTypes.object.isRequired };

/** The same places on Google's streets. Google draws tiles, and is asked for nothing else. */
export default function StreetsMap({ map, places, position }) {
  const { camera, chosen } = map;
  const chosenCluster = places.clusters.find(map.holdsChosen);
  const { district } = useMapColors();
  const { shapeFill } = useColors();
  const scheme = useIsDark() ? 'dark' : 'light';
  const view = useRef(null);
  const shown = useRef(camera);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || isSameCamera(camera, shown.current)) return;
    shown.current = camera;
    view.current.animateCamera(toGoogle(camera));
  }, [camera, isReady]);

  // The camera is read, rather than the region, whose width is negative across 180° on Android.
  async function followGoogle() {
    const current = await view.current?.getCamera().catch(() => null);
    if (!current) return;
    const { latitude, longitude } = current.center;
    shown.current = { ...project({ lat: latitude, lon: longitude }), zoom: current.zoom };
    map.moveTo(shown.current);
  }

  return (
    <MapView
      ref={view}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialCamera={toGoogle(camera)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={followGoogle}
      onPress={({ nativeEvent }) => !nativeEvent.action?.endsWith('-press') && map.choose(null)}
      testID="streets-map"
    >
      {places.shapes.flatMap(({ refNumber, boundary }, order) =>
        polygonsOf(boundary).map(([outer, ...holes], part) => (
          <Polygon
            key={`${refNumber} ${part}`}
            coordinates={ringToLatLngs(outer)}
            holes={holes.map(ringToLatLngs)}
            fillColor={shapeFill}
            strokeColor={district}
            strokeWidth={refNumber === chosen?.refNumber ? 3 : 1}
            zIndex={order}
            tappable
            onPress={() => map.choose(refNumber)}
            testID={`map-shape-${refNumber}`}
          />
        )),
      )}
      {places.clusters.map((cluster) => (
        <ImageMarker
          key={cluster.key}
          name={clusterImageName(cluster.count)}
          at={unproject(cluster)}
          zIndex={1}
          accessibilityLabel={describeCluster(cluster)}
          onPress={() => map.openCluster(cluster)}
          testID="map-cluster"
        />
      ))}
      {places.pins.map((pin) => (
        <ImageMarker
          key={pin.refNumber}
          name={pinImageName(pin)}
          at={unproject(pin)}
          zIndex={1}
          accessibilityLabel={describePin(pin)}
          onPress={() => map.choosePin(pin)}
          testID={`map-pin-${pin.refNumber}`}
        />
      ))}
      {chosen && (
        <ImageMarker
          name="chosen"
          at={chosenCluster ? unproject(chosenCluster) : chosen}
          zIndex={0}
          testID="map-chosen"
        />
      )}
      {position && (
        <ImageMarker
          name="user"
          at={position}
          zIndex={2}
          accessibilityLabel="Your position"
          testID="map-user"
        />
      )}
    </MapView>
  );
}

StreetsMap.propTypes = {
  map: mapShape.isRequired,
  places: PropTypes.shape({
    clusters: PropTypes.array.isRequired,
    pins: PropTypes.array.isRequired,
    shapes: PropTypes.array.isRequired,
  }).isRequired,
  position: PropTypes.object,
};
