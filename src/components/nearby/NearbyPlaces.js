import PropTypes from 'prop-types';
import { View } from 'react-native';
import { wayTo } from '../../domain/place/placeText.js';
import { styles } from '../../styles/ListHeading_styles.js';
import { bearingDegrees, distanceMeters } from '../../utils/geo.js';
import ListTools from '../browse/ListTools.js';
import AppText from '../common/AppText.js';
import EmptyState from '../common/EmptyState.js';
import ClearFiltersButton from '../filters/ClearFiltersButton.js';
import PlaceList from '../place/PlaceList.js';
import PlaceRow from '../place/PlaceRow.js';
import { placeShape } from '../place/placeShape.js';

const TEXTS = {
  around: { heading: 'Nearest places', empty: 'No mapped place matches the filters' },
  ahead: { heading: 'Places ahead', empty: 'Nothing ahead for 50 miles' },
};

const heading = (text, style) => (
  <AppText variant="overline" color="accent" role="heading" aria-level={2} style={style}>
    {text}
  </AppText>
);

/** The rows keep their order between updates, but their distances follow the `position`. */
export default function NearbyPlaces({ places, districts, position, view, ...listProps }) {
  const wayFromHere = (place) =>
    wayTo({ meters: distanceMeters(position, place), bearing: bearingDegrees(position, place) });
  const header = (
    <View>
      {districts.length > 0 && heading('You are in', styles.heading)}
      {districts.map((district) => (
        <PlaceRow
          key={district.refNumber}
          place={district}
          detail="By its approximate outline"
          testID={`inside-${district.refNumber}`}
        />
      ))}
      {places.length > 0 && (
        <ListTools title="Near me" places={[...districts, ...places]}>
          {heading(TEXTS[view].heading, styles.button)}
        </ListTools>
      )}
    </View>
  );
  return (
    <PlaceList
      places={places}
      valueFor={wayFromHere}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="navigate-outline" title={TEXTS[view].empty}>
          <ClearFiltersButton />
        </EmptyState>
      }
      testID="nearby-list"
      {...listProps}
    />
  );
}

NearbyPlaces.propTypes = {
  places: PropTypes.arrayOf(placeShape).isRequired,
  districts: PropTypes.arrayOf(placeShape).isRequired,
  position: PropTypes.object.isRequired,
  view: PropTypes.oneOf(Object.keys(TEXTS)).isRequired,
};
