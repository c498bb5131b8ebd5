import PropTypes from 'prop-types';
import { visitedText } from '../../domain/browse/progress.js';
import { countOf, formatCount } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';

export default function RegionRow({ region, ...rowProps }) {
  const visited = visitedText(region);
  return (
    <ListRow
      title={region.name}
      value={formatCount(region.count)}
      aria-label={[region.name, visited, countOf(region.count, 'place')].filter(Boolean).join(', ')}
      {...rowProps}
    >
      {visited && (
        <AppText variant="caption" color="success">
          {visited}
        </AppText>
      )}
    </ListRow>
  );
}

RegionRow.propTypes = {
  region: PropTypes.shape({ name: PropTypes.string.isRequired, count: PropTypes.number.isRequired })
    .isRequired,
};
