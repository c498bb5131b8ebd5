import PropTypes from 'prop-types';
import { SORTS } from '../../domain/browse/sorting.js';
import { useSortedPlaces } from '../../hooks/browse/useSortedPlaces.js';
import { styles } from '../../styles/ListHeading_styles.js';
import { formatDistance } from '../../utils/format.js';
import { distanceMeters } from '../../utils/geo.js';
import ListTools from '../browse/ListTools.js';
import SortButton from '../browse/SortButton.js';
import AppText from '../common/AppText.js';
import PlaceList from './PlaceList.js';
import { placeShape } from './placeShape.js';

const WITHOUT_POSITION = {
  locating: 'Finding your position…',
  failed: 'Your position could not be found. Choose Nearest again to retry.',
  denied: 'To sort by distance, allow location for this app in the system settings.',
};

/**
 * Any set of places, which the user can sort and export. `title` names the exported file, `header`
 * goes above the sort button, and `actions` beside Export. Other props go to PlaceList.
 */
export default function SortablePlaceList({
  title,
  places,
  firstSort,
  header,
  actions,
  ...listProps
}) {
  const { sortedPlaces, sort, sorts, chooseSort, position, positionStatus } = useSortedPlaces(
    places,
    firstSort,
  );
  const distanceTo = (place) =>
    place.lat === null ? undefined : formatDistance(distanceMeters(position, place));

  const tools = (
    <ListTools title={title} places={sortedPlaces} actions={actions}>
      <SortButton sort={sort} sorts={sorts} onChoose={chooseSort} />
    </ListTools>
  );
  return (
    <PlaceList
      places={sortedPlaces}
      valueFor={position ? distanceTo : undefined}
      ListHeaderComponent={
        <>
          {header}
          {places.length > 0 && tools}
          {positionStatus in WITHOUT_POSITION && (
            <AppText variant="caption" color="muted" aria-live="polite" style={styles.note}>
              {WITHOUT_POSITION[positionStatus]}
            </AppText>
          )}
        </>
      }
      {...listProps}
    />
  );
}

SortablePlaceList.propTypes = {
  title: PropTypes.string.isRequired,
  places: PropTypes.arrayOf(placeShape).isRequired,
  firstSort: PropTypes.oneOf(Object.keys(SORTS)),
  header: PropTypes.node,
  actions: PropTypes.node,
};
