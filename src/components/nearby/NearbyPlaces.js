import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/NearbyPlaces_styles.js';
import { wayTo } from '../../domain/place/placeText.js';
import AppText from '../common/AppText.js';
import EmptyState from '../common/EmptyState.js';
import ClearFiltersButton from '../filters/ClearFiltersButton.js';
import PlaceList from '../place/PlaceList.js';
import PlaceRow from '../place/PlaceRow.js';
import { placeShape } from '../place/placeShape.js';

const heading = (text) => (
  <AppText variant="overline" color="accent" role="heading" aria-level={2} style={styles.inset}>
    {text}
  </AppText>
);

export default function NearbyPlaces({ places, districts }) {
  const header = (
    <View>
      {districts.length > 0 && heading('You are in')}
      {districts.map((district) => (
        <PlaceRow
          key={district.refNumber}
          place={district}
          detail="By its approximate outline"
          testID={`inside-${district.refNumber}`}
        />
      ))}
      {places.length > 0 && heading('Nearest places')}
    </View>
  );
  return (
    <PlaceList
      places={places}
      valueFor={wayTo}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="funnel-outline" title="No mapped place matches the filters">
          <ClearFiltersButton />
        </EmptyState>
      }
    />
  );
}

NearbyPlaces.propTypes = {
  places: PropTypes.arrayOf(placeShape).isRequired,
  districts: PropTypes.arrayOf(placeShape).isRequired,
};
