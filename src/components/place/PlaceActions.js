import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { postalAddressOf } from '../../domain/place/citation.js';
import { useLinks } from '../../hooks/common/useLinks.js';
import { styles } from '../../styles/PlaceActions_styles.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';
import VisitButton from '../passport/VisitButton.js';
import ThenAndNowButton from '../thenAndNow/ThenAndNowButton.js';
import PlaceSharing from './PlaceSharing.js';
import { placeShape } from './placeShape.js';

const WRONG_POSITION = 'The position that the register gives for it is plainly wrong';
const WHY_NO_PIN = {
  noPosition: 'The register gives no position for it',
  outsideState: WRONG_POSITION,
  outsideCounty: WRONG_POSITION,
  concealed: 'Its location is withheld to protect it',
};

export default function PlaceActions({ place }) {
  const navigation = useNavigation();
  const { openDirections } = useLinks();
  const [hasNoMapsApp, setHasNoMapsApp] = useState(false);
  const hasPin = place.lat !== null;
  return (
    <>
      {!hasPin && (
        <Notice
          title="This place has no pin on the map"
          detail={`${WHY_NO_PIN[place.gap] ?? WHY_NO_PIN.noPosition}${place.address ? ', so Directions uses its address' : ''}.`}
          testID="no-pin"
        />
      )}
      <Wrap>
        {(hasPin || place.address) && (
          <Button
            label="Directions"
            icon="navigate-outline"
            style={styles.action}
            onPress={() => openDirections(place).catch(() => setHasNoMapsApp(true))}
            testID="directions"
          />
        )}
        {hasPin && (
          <Button
            label="Show on map"
            icon="map-outline"
            variant="outlined"
            style={styles.action}
            onPress={() => navigation.push('MapFocus', { place: place.refNumber })}
            testID="show-on-map"
          />
        )}
        <VisitButton place={place} style={styles.action} />
        <ThenAndNowButton place={place} style={styles.action} />
        <PlaceSharing place={place} style={styles.action} />
      </Wrap>
      {hasNoMapsApp && (
        <Notice
          tone="danger"
          title="No maps app could be opened"
          detail={`It is at ${hasPin ? `${place.lat}, ${place.lon}` : postalAddressOf(place)}.`}
        />
      )}
    </>
  );
}

PlaceActions.propTypes = { place: placeShape.isRequired };
