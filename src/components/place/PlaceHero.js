import PropTypes from 'prop-types';
import { View } from 'react-native';
import { localityOf } from '../../domain/place/placeText.js';
import { useStyles } from '../../styles/PlaceHero_styles.js';
import AfterFirstPaint from '../common/AfterFirstPaint.js';
import AppText from '../common/AppText.js';
import Wrap from '../common/Wrap.js';
import CoverFrieze from './CoverFrieze.js';
import HeroPhoto from './HeroPhoto.js';
import LandmarkBadge from './LandmarkBadge.js';
import { placeShape } from './placeShape.js';

/**
 * The page's cover. It is as tall without a photograph as with one, so that nothing moves under the
 * reader's thumb when one arrives.
 */
export default function PlaceHero({ place, onLayout }) {
  const styles = useStyles();
  return (
    <View style={styles.hero} onLayout={onLayout} testID="place-hero">
      <CoverFrieze kind={place.kind} />
      <AfterFirstPaint>
        <HeroPhoto place={place} />
      </AfterFirstPaint>
      <View style={styles.plate}>
        <View style={styles.content}>
          <AppText
            variant="display"
            color="onHeader"
            role="heading"
            selectable
            maxFontSizeMultiplier={1.4}
            testID="place-name"
          >
            {place.name}
          </AppText>
          <Wrap>
            <AppText color="onHeaderMuted">{localityOf(place)}</AppText>
            {place.isLandmark && <LandmarkBadge />}
          </Wrap>
        </View>
      </View>
    </View>
  );
}

PlaceHero.propTypes = { place: placeShape.isRequired, onLayout: PropTypes.func };
