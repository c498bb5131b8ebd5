import PropTypes from 'prop-types';
import { placeShape } from '../place/placeShape.js';

export const stopShape = PropTypes.shape({
  placeId: PropTypes.string.isRequired,
  placeName: PropTypes.string.isRequired,
  locality: PropTypes.string.isRequired,
  number: PropTypes.number,
  place: placeShape,
});

export const listShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  stops: PropTypes.array.isRequired,
});
