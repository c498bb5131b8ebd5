import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLinks } from '../../hooks/common/useLinks.js';
import { styles } from '../../styles/PlaceActions_styles.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';
import VisitButton from '../passport/VisitButton.js';
import ThenAndNowButton from '../thenAndNow/ThenAndNowButton.js';
import { placeShape } from './placeShape.js';

export default function PlaceActions({ place }) {
  const navigation = useNavigation();
  const { openDirections } = useLinks();
  const [hasNoMapsApp, setHasNoMapsApp] = useState(false);
  return (
    <>
      <Wrap>
        {place.lat !== null && (
          <>
            <Button
              label="Directions"
              icon="navigate-outline"
              variant="outlined"
              style={styles.action}
              onPress={() => openDirections(place).catch(() => setHasNoMapsApp(true))}
              testID="directions"
            />
            <Button
              label="Show on map"
              icon="map-outline"
              variant="outlined"
              style={styles.action}
              onPress={() => navigation.push('MapFocus', { place: place.refNumber })}
              testID="show-on-map"
            />
          </>
        )}
        <VisitButton place={place} style={styles.action} />
        <ThenAndNowButton place={place} style={styles.action} />
      </Wrap>
      {hasNoMapsApp && (
        <Notice
          tone="danger"
          title="No maps app could be opened"
          detail={`The position is ${place.lat}, ${place.lon}.`}
        />
      )}
    </>
  );
}

PlaceActions.propTypes = { place: placeShape.isRequired };
