import PropTypes from 'prop-types';

/** A box of the world at a zoom, with what `groundInView` found in it. */
export const canvasShape = PropTypes.shape({
  box: PropTypes.arrayOf(PropTypes.number).isRequired,
  zoom: PropTypes.number.isRequired,
  layers: PropTypes.object,
  state: PropTypes.object,
  road: PropTypes.object,
  guessedRoad: PropTypes.object,
  hasTrueShores: PropTypes.bool,
  labels: PropTypes.array.isRequired,
  dots: PropTypes.string,
});
