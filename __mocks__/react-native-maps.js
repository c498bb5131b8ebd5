import PropTypes from 'prop-types';
import { createElement, useImperativeHandle, useRef } from 'react';

export const PROVIDER_GOOGLE = 'google';

/** For tests: the camera of the mounted map. */
export const googleState = { camera: null };

export default function MapView({ ref, ...props }) {
  const initialCamera = useRef(props.initialCamera);
  useImperativeHandle(ref, () => {
    googleState.camera = initialCamera.current;
    return {
      getCamera: async () => googleState.camera,
      animateCamera(camera) {
        googleState.camera = { ...googleState.camera, ...camera };
      },
    };
  }, []);
  return createElement('MapView', props);
}

MapView.propTypes = { ref: PropTypes.object, initialCamera: PropTypes.object };

export const Marker = (props) => createElement('MapMarker', props);
export const Polygon = (props) => createElement('MapPolygon', props);
