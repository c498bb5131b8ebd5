import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/PlaceHero_styles.js';
import { localityOf } from '../../domain/place/placeText.js';
import AppText from '../common/AppText.js';
import Wrap from '../common/Wrap.js';
import LandmarkBadge from './LandmarkBadge.js';
import { placeShape } from './placeShape.js';

/** Continues the header, but scrolls away: some names run to six lines. */
export default function PlaceHero({ place, onNameLayout }) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.content}>
        <AppText
          variant="display"
          color="onHeader"
          role="heading"
          selectable
          onLayout={onNameLayout}
          testID="place-name"
        >
          {place.name}
        </AppText>
        {place.address && (
          <AppText color="onHeader" numberOfLines={2} testID="place-address">
            {place.address}
          </AppText>
        )}
        <Wrap>
          <AppText color="onHeaderMuted">{localityOf(place)}</AppText>
          {place.isLandmark && <LandmarkBadge />}
        </Wrap>
      </View>
    </View>
  );
}

PlaceHero.propTypes = { place: placeShape.isRequired, onNameLayout: PropTypes.func };
