import PropTypes from 'prop-types';
import { KINDS } from '../../data/kinds.js';

const optionalText = (names) => Object.fromEntries(names.map((name) => [name, PropTypes.string]));

/** A place as lists have it. The whole record, from `usePlace`, adds the optional fields. */
export const placeShape = PropTypes.shape({
  refNumber: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(Object.keys(KINDS)).isRequired,
  city: PropTypes.string.isRequired,
  state: PropTypes.string.isRequired,
  isLandmark: PropTypes.bool.isRequired,
  lat: PropTypes.number,
  lon: PropTypes.number,
  boundary: PropTypes.object,
  ...optionalText([
    'id',
    'address',
    'distinction',
    'listedDate',
    'architect',
    'style',
    'detailsUrl',
    'detailsFields',
  ]),
});
