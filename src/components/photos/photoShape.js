import PropTypes from 'prop-types';

export const photoShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  date: PropTypes.string,
  thumbUrl: PropTypes.string.isRequired,
  fullUrl: PropTypes.string.isRequired,
  sourcePageUrl: PropTypes.string.isRequired,
  rightsNote: PropTypes.string.isRequired,
});
