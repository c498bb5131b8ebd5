import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/RelatedPlaces_styles.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import PlaceRow from './PlaceRow.js';
import { placeShape } from './placeShape.js';

/** A card of a few places, or nothing if there are none. Children follow the rows. */
export default function RelatedPlaces({ title, note, places, detailFor, children, testID }) {
  const styles = useStyles();
  if (places.length === 0) return null;
  return (
    <Card title={title} style={styles.card} testID={testID}>
      {note && (
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      )}
      <View style={styles.rows}>
        {places.map((place) => (
          <PlaceRow key={place.refNumber} place={place} detail={detailFor?.(place)} />
        ))}
        {children}
      </View>
    </Card>
  );
}

RelatedPlaces.propTypes = {
  title: PropTypes.string.isRequired,
  note: PropTypes.string,
  places: PropTypes.arrayOf(placeShape).isRequired,
  detailFor: PropTypes.func,
  children: PropTypes.node,
  testID: PropTypes.string,
};
