import PropTypes from 'prop-types';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFilters } from '../../hooks/filters/useFilters.js';
import List from '../common/List';
import PlaceRow from './PlaceRow.js';
import { placeShape } from './placeShape.js';

// A phone's screen holds no more than this many.
const FIRST_ROWS = 9;

/**
 * Places down to the bottom of a screen. `valueFor` fills a row's right, and `detailFor` replaces
 * its locality. It returns to its top when a filter or `topKey` changes.
 */
export default function PlaceList({ places, valueFor, detailFor, topKey = '', ...listProps }) {
  const insets = useSafeAreaInsets();
  const { filtersKey } = useFilters();
  return (
    <List
      topKey={filtersKey + topKey}
      data={places}
      initialNumToRender={FIRST_ROWS}
      keyExtractor={({ refNumber }) => refNumber}
      renderItem={({ item }) => (
        <PlaceRow place={item} value={valueFor?.(item)} detail={detailFor?.(item)} />
      )}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...listProps}
    />
  );
}

PlaceList.propTypes = {
  places: PropTypes.arrayOf(placeShape).isRequired,
  valueFor: PropTypes.func,
  detailFor: PropTypes.func,
  topKey: PropTypes.string,
};
