import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/Lists_styles.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import PlaceRow from '../place/PlaceRow.js';
import { placeShape } from '../place/placeShape.js';

/** A numbered stop. One whose `place` has left the register keeps its name, and leads nowhere. */
function StopRow({ number, placeId, placeName, locality, place, leg, onChooseLists }) {
  const styles = useStyles();
  if (!place) {
    return (
      <View style={styles.stop} testID={`gone-stop-${placeId}`}>
        <View style={styles.fill}>
          <AppText variant="name">{`${number}. ${placeName}`}</AppText>
          <AppText variant="caption" color="muted">
            {locality} · No longer in the atlas’s register
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <PlaceRow
      place={place}
      title={`${number}. ${place.name}`}
      action={
        <IconButton
          icon="bookmark"
          label={`Choose lists for ${place.name}`}
          onPress={() => onChooseLists(place)}
          testID={`choose-lists-${placeId}`}
        />
      }
    >
      {leg && (
        <AppText variant="caption" color="accent">
          {leg}
        </AppText>
      )}
    </PlaceRow>
  );
}

StopRow.propTypes = {
  number: PropTypes.number.isRequired,
  placeId: PropTypes.string.isRequired,
  placeName: PropTypes.string.isRequired,
  locality: PropTypes.string.isRequired,
  place: placeShape,
  leg: PropTypes.string,
  onChooseLists: PropTypes.func.isRequired,
};

export default memo(StopRow);
