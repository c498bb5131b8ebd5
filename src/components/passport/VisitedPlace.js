import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePlace } from '../../hooks/place/usePlace.js';
import { useStyles } from '../../styles/Passport_styles.js';
import Notice from '../common/Notice.js';
import PlaceRow from '../place/PlaceRow.js';
import { visitShape } from './visitShape.js';

/** A link to a visit's place, for as long as the register has it. */
export default function VisitedPlace({ visit }) {
  const styles = useStyles();
  const place = usePlace(visit.placeId);
  const navigation = useNavigation();
  // A form left beneath the place could later overwrite an edit made from there.
  const openPlace = () => navigation.replace('Place', { refNumber: visit.placeId });
  if (place) return <PlaceRow place={place} onPress={openPlace} />;
  return (
    <View style={styles.summary}>
      <Notice
        title={`${visit.placeName}, ${visit.locality}`}
        detail="This place is no longer in the atlas's register. Your visit stays in your passport."
      />
    </View>
  );
}

VisitedPlace.propTypes = { visit: visitShape.isRequired };
