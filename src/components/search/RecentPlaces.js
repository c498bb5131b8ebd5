import { View } from 'react-native';
import { useRecentPlaces } from '../../hooks/search/useRecentPlaces.js';
import { styles } from '../../styles/SearchResults_styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import PlaceRow from '../place/PlaceRow.js';

export default function RecentPlaces() {
  const { places, forget, hasFailed } = useRecentPlaces();
  if (places.length === 0) return null;
  return (
    <View style={styles.recent} testID="recent-places">
      <View style={styles.heading}>
        <AppText variant="overline" color="accent" role="heading" aria-level={2}>
          Recently opened
        </AppText>
        <Button
          variant="plain"
          label="Clear"
          aria-label="Clear recently opened places"
          onPress={forget}
        />
      </View>
      {hasFailed && (
        <AppText variant="caption" color="danger" role="alert" style={styles.summary}>
          They could not be cleared. Try again.
        </AppText>
      )}
      {places.map((place) => (
        <PlaceRow key={place.refNumber} place={place} testID={`recent-${place.refNumber}`} />
      ))}
    </View>
  );
}
