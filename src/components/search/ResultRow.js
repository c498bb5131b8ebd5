import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { useStyles } from '../../styles/ResultRow_styles.js';
import { formatDistance } from '../../utils/format.js';
import { distanceMeters } from '../../utils/geo.js';
import AppText from '../common/AppText.js';
import PlaceRow from '../place/PlaceRow.js';
import { placeShape } from '../place/placeShape.js';

function Highlighted({ pieces }) {
  const styles = useStyles();
  return pieces.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match} testID="search-match">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

Highlighted.propTypes = { pieces: PropTypes.array.isRequired };

/** A found place, with the other name or address that found it where its own name did not. */
export default function ResultRow({ place, explain, position }) {
  const { name, otherName, address } = explain(place);
  const hasDistance = position && place.lat !== null;
  return (
    <PlaceRow
      place={place}
      title={<Highlighted pieces={name} />}
      value={hasDistance ? formatDistance(distanceMeters(position, place)) : undefined}
    >
      {(otherName || address) && (
        <AppText variant="caption">
          {otherName && 'Also called '}
          <Highlighted pieces={otherName ?? address} />
        </AppText>
      )}
    </PlaceRow>
  );
}

ResultRow.propTypes = {
  place: placeShape.isRequired,
  explain: PropTypes.func.isRequired,
  position: PropTypes.object,
};
