import PropTypes from 'prop-types';

const allOf =
  (type) =>
  (...names) =>
    Object.fromEntries(names.map((name) => [name, type.isRequired]));
const [numbers, functions] = [PropTypes.number, PropTypes.func].map(allOf);

export const cameraShape = PropTypes.shape(numbers('x', 'y', 'zoom'));

/** What `useMapView` gives. */
export const mapShape = PropTypes.shape({
  focus: PropTypes.object.isRequired,
  selection: PropTypes.object.isRequired,
  camera: cameraShape,
  size: PropTypes.shape(numbers('width', 'height')),
  screen: PropTypes.object,
  chosen: PropTypes.object,
  others: PropTypes.arrayOf(PropTypes.string).isRequired,
  roads: PropTypes.array.isRequired,
  ...functions('holdsChosen', 'choose', 'choosePin', 'openCluster', 'listArea'),
  ...functions('moveTo', 'zoomBy', 'jumpTo', 'showPosition'),
});

/** What `placesInView` gives. */
export const placesShape = PropTypes.shape(allOf(PropTypes.array)('clusters', 'pins', 'shapes'));

/** What `useMyPosition` gives. */
export const locationShape = PropTypes.shape({
  position: PropTypes.object,
  isSeeking: PropTypes.bool.isRequired,
  problem: PropTypes.oneOf(['denied', 'failed']),
  ...functions('seek', 'cancel'),
});

/** What `useStreets` gives. */
export const streetsShape = PropTypes.shape({
  isOffered: PropTypes.bool,
  isWanted: PropTypes.bool,
  isShown: PropTypes.bool,
  ...functions('toggle'),
});
