import PropTypes from 'prop-types';

const numbers = (...names) =>
  Object.fromEntries(names.map((name) => [name, PropTypes.number.isRequired]));

export const cameraShape = PropTypes.shape(numbers('x', 'y', 'zoom'));

/** What `useMapView` gives. */
export const mapShape = PropTypes.shape({
  camera: cameraShape,
  size: PropTypes.shape(numbers('width', 'height')),
  box: PropTypes.array,
  chosen: PropTypes.object,
  holdsChosen: PropTypes.func.isRequired,
  choosePin: PropTypes.func.isRequired,
  choose: PropTypes.func.isRequired,
  moveTo: PropTypes.func.isRequired,
  zoomBy: PropTypes.func.isRequired,
  openCluster: PropTypes.func.isRequired,
  listArea: PropTypes.func.isRequired,
  showRegion: PropTypes.func.isRequired,
  showPosition: PropTypes.func.isRequired,
});

/** A box of the world at a zoom, and the tiles that cover it. */
export const canvasShape = PropTypes.shape({
  box: PropTypes.arrayOf(PropTypes.number).isRequired,
  zoom: PropTypes.number.isRequired,
  tiles: PropTypes.array.isRequired,
  footings: PropTypes.string,
});
