import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';
import { useStyles } from '../../styles/ChosenCard_styles.js';
import { kindAndYearOf, localityOf } from '../../domain/place/placeText.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import IconButton from '../common/IconButton.js';
import Tappable from '../common/Tappable.js';
import Wrap from '../common/Wrap.js';
import LandmarkBadge from '../place/LandmarkBadge.js';
import { placeShape } from '../place/placeShape.js';

/** The card of the tapped pin or shape. It opens Place Detail. */
export default function ChosenCard({ place, onClose }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.frame} aria-live="polite">
      <View style={styles.card}>
        <ScrollView>
          <Tappable
            style={styles.body}
            onPress={() => navigation.push('Place', { refNumber: place.refNumber })}
            testID="map-card"
          >
            <AppText variant="title" style={styles.clearOfClose}>
              {place.name}
            </AppText>
            <AppText variant="caption" color="muted">
              {localityOf(place)}
            </AppText>
            <View style={styles.line}>
              <View style={styles.grows}>
                <Wrap>
                  <AppText variant="caption" color="accent">
                    {kindAndYearOf(place)}
                    {place.boundary && ' · Approximate outline'}
                  </AppText>
                  {place.isLandmark && <LandmarkBadge />}
                </Wrap>
              </View>
              <Icon name="chevron-forward" />
            </View>
          </Tappable>
        </ScrollView>
        <View style={styles.close}>
          <IconButton
            icon="close"
            label="Close card"
            color="muted"
            onPress={onClose}
            testID="map-card-close"
          />
        </View>
      </View>
    </View>
  );
}

ChosenCard.propTypes = { place: placeShape.isRequired, onClose: PropTypes.func.isRequired };
