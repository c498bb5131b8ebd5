import PropTypes from 'prop-types';
import { countOf, formatCount } from '../../utils/format.js';
import ListRow from '../common/ListRow.js';

export default function RegionRow({ region: { name, count }, ...rowProps }) {
  return (
    <ListRow
      title={name}
      value={formatCount(count)}
      aria-label={`${name}, ${countOf(count, 'place')}`}
      {...rowProps}
    />
  );
}

RegionRow.propTypes = {
  region: PropTypes.shape({ name: PropTypes.string.isRequired, count: PropTypes.number.isRequired })
    .isRequired,
};
