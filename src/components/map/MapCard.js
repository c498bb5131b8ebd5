import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';
import { STATE_NAMES } from '../../data/states.js';
import { roadTitle } from '../../domain/along/roads.js';
import { usePlace } from '../../hooks/place/usePlace.js';
import { useStyles } from '../../styles/MapCard_styles.js';
import AppText from '../common/AppText.js';
import Chip from '../common/Chip.js';
import IconButton from '../common/IconButton.js';
import SaveButton from '../lists/SaveButton.js';
import CardLink from './CardLink.js';
import ChosenPlace from './ChosenPlace.js';
import { mapShape } from './mapShapes.js';

function OtherDistrict({ refNumber, onPress }) {
  const { name } = usePlace(refNumber);
  return <Chip label={name} onPress={onPress} testID={`map-also-${refNumber}`} />;
}

OtherDistrict.propTypes = {
  refNumber: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

/** The other districts and the highway that the same tap landed on. */
function AlsoHere({ map: { chosen, others, road, choose }, onOpenRoad }) {
  const styles = useStyles();
  const swapTo = (refNumber) => {
    const rest = [chosen.refNumber, ...others].filter((each) => each !== refNumber);
    choose({ refNumbers: [refNumber, ...rest], road });
  };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.also}
      contentContainerStyle={styles.alsoContent}
    >
      <AppText variant="caption" color="muted">
        Also here
      </AppText>
      {others.map((refNumber) => (
        <OtherDistrict key={refNumber} refNumber={refNumber} onPress={() => swapTo(refNumber)} />
      ))}
      {road && (
        <Chip
          label={`Places along ${roadTitle(road.road)}`}
          onPress={onOpenRoad}
          testID="map-along"
        />
      )}
    </ScrollView>
  );
}

AlsoHere.propTypes = { map: mapShape.isRequired, onOpenRoad: PropTypes.func.isRequired };

/** The card of the tapped pin, district or highway, if there is one. */
export default function MapCard({ map, position }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { chosen, others, road } = map;
  if (!chosen && !road) return null;

  const openRoad = () => navigation.push('Along', { state: road.stateCode, road: road.road });
  return (
    <View style={styles.frame} aria-live="polite">
      <View style={styles.card}>
        <View style={styles.main}>
          {chosen ? (
            <ChosenPlace
              key={chosen.refNumber}
              place={chosen}
              number={map.focus.numbers?.get(chosen.refNumber)}
              position={position}
              isLeftOut={map.isLeftOut}
            />
          ) : (
            <CardLink title={roadTitle(road.road)} onPress={openRoad} testID="map-along">
              <AppText variant="caption" color="accent">
                Places along it in {STATE_NAMES[road.stateCode]}
              </AppText>
            </CardLink>
          )}
          <View style={styles.buttons}>
            <IconButton
              icon="close"
              label="Close card"
              color="muted"
              onPress={() => map.choose(null)}
              testID="map-card-close"
            />
            {chosen && <SaveButton key={chosen.refNumber} place={chosen} />}
          </View>
        </View>
        {chosen && (others.length > 0 || road) && <AlsoHere map={map} onOpenRoad={openRoad} />}
      </View>
    </View>
  );
}

MapCard.propTypes = { map: mapShape.isRequired, position: PropTypes.object };
