import PropTypes from 'prop-types';

export const visitShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  placeId: PropTypes.string.isRequired,
  placeName: PropTypes.string.isRequired,
  locality: PropTypes.string.isRequired,
  day: PropTypes.string.isRequired,
  takeaway: PropTypes.string.isRequired,
  otherTakeaways: PropTypes.arrayOf(PropTypes.string).isRequired,
  style: PropTypes.string,
  era: PropTypes.string,
});
