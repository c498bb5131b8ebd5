import PropTypes from 'prop-types';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import List from '../common/List';
import PlaceRow from './PlaceRow.js';
import { placeShape } from './placeShape.js';

/** Places from top to bottom of a screen that has no bottom bar. `valueFor` fills a row's right. */
export default function PlaceList({ places, valueFor, ...listProps }) {
  const insets = useSafeAreaInsets();
  return (
    <List
      data={places}
      keyExtractor={({ refNumber }) => refNumber}
      renderItem={({ item }) => <PlaceRow place={item} value={valueFor?.(item)} />}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...listProps}
    />
  );
}

PlaceList.propTypes = {
  places: PropTypes.arrayOf(placeShape).isRequired,
  valueFor: PropTypes.func,
};
