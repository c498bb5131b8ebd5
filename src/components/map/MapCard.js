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

/** The other districts and routes that the same tap landed on. */
function AlsoHere({ map: { chosen, others, choose }, roads, onOpenRoad }) {
  const styles = useStyles();
  const swapTo = (refNumber) => {
    const rest = [chosen.refNumber, ...others].filter((each) => each !== refNumber);
    choose({ refNumbers: [refNumber, ...rest], roads });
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
      {roads.map((road) => (
        <Chip
          key={road.road}
          label={`Places along ${roadTitle(road.road)}`}
          onPress={() => onOpenRoad(road)}
          testID="map-also-along"
        />
      ))}
    </ScrollView>
  );
}

AlsoHere.propTypes = {
  map: mapShape.isRequired,
  roads: PropTypes.array.isRequired,
  onOpenRoad: PropTypes.func.isRequired,
};

/** The card of the tapped pin, district or highway, if there is one. */
export default function MapCard({ map, position }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { chosen, others, roads } = map;
  const [road] = roads;
  if (!chosen && !road) return null;

  const otherRoads = chosen ? roads : roads.slice(1);
  const openRoad = (each) => navigation.push('Along', { state: each.stateCode, road: each.road });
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
            <CardLink
              title={roadTitle(road.road)}
              onPress={() => openRoad(road)}
              testID="map-along"
            >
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
        {others.length + otherRoads.length > 0 && (
          <AlsoHere map={map} roads={otherRoads} onOpenRoad={openRoad} />
        )}
      </View>
    </View>
  );
}

MapCard.propTypes = { map: mapShape.isRequired, position: PropTypes.object };
