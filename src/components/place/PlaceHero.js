import { View } from 'react-native';
import { useStyles } from '../../styles/PlaceHero_styles.js';
import { localityOf } from '../../utils/placeText.js';
import AppText from '../common/AppText.js';
import Wrap from '../common/Wrap.js';
import LandmarkBadge from './LandmarkBadge.js';
import { placeShape } from './placeShape.js';

/** Continues the header, but scrolls away: some names run to six lines. */
export default function PlaceHero({ place }) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.content}>
        <AppText variant="display" color="onHeader" role="heading" selectable testID="place-name">
          {place.name}
        </AppText>
        <Wrap>
          <AppText color="onHeaderMuted">{localityOf(place)}</AppText>
          {place.isLandmark && <LandmarkBadge />}
        </Wrap>
      </View>
    </View>
  );
}

PlaceHero.propTypes = { place: placeShape.isRequired };
