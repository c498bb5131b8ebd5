import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import MapView, { Polygon, PROVIDER_GOOGLE } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/settings.js';
import { styles } from '../../styles/StreetsMap_styles.js';
import { useMapColors } from '../../theme/useMapTheme.js';
import { useColors, useIsDark } from '../../theme/useTheme.js';
import { polygonsOf } from '../../utils/geo.js';
import { isSameCamera } from '../../domain/map/camera.js';
import { project, unproject } from '../../domain/map/mercator.js';
import { useGroundTap } from '../../hooks/map/useGroundTap.js';
import { mapShape, placesShape } from './mapShapes.js';
import StreetsMarkers, { toLatLng } from './StreetsMarkers.js';

const ringToLatLngs = (ring) => ring.map(([lon, lat]) => toLatLng({ lat, lon }));
const toGoogle = (camera) => ({
  center: toLatLng(unproject(camera)),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

/** The same places on Google's streets. Google draws tiles, and is asked for nothing else. */
export default function StreetsMap({ map, places, position }) {
  const { camera, chosen } = map;
  const { district } = useMapColors();
  const { shapeFill } = useColors();
  const scheme = useIsDark() ? 'dark' : 'light';
  const tapGround = useGroundTap(map, places);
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

  // Google names only the topmost shape, and does not always say where it was tapped.
  function press(event, refNumber) {
    const coordinate = event?.nativeEvent?.coordinate;
    if (coordinate) tapGround(project({ lat: coordinate.latitude, lon: coordinate.longitude }));
    else map.choose(refNumber && { refNumbers: [refNumber] });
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
      onPress={(event) => !event.nativeEvent.action?.endsWith('-press') && press(event)}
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
            onPress={(event) => press(event, refNumber)}
            testID={`map-shape-${refNumber}`}
          />
        )),
      )}
      <StreetsMarkers map={map} places={places} position={position} />
    </MapView>
  );
}

StreetsMap.propTypes = {
  map: mapShape.isRequired,
  places: placesShape.isRequired,
  position: PropTypes.object,
};
