import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { usePlaceLocator } from '../../hooks/map/usePlaceLocator.js';
import { useViewSize } from '../../hooks/common/useViewSize.js';
import { useStyles } from '../../styles/PlaceMapCard_styles.js';
import { project, scaleAt } from '../../domain/map/mercator.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import Labels from '../ground/Labels.js';
import Terrain from '../ground/Terrain.js';
import { placeShape } from '../place/placeShape.js';
import { ChosenPin } from './MarkerLayer.js';
import ScaleBar from './ScaleBar.js';
import Shape from './Shape.js';

const NO_STREETS = 'No streets here in this atlas';

function StillMap({ place, canvas }) {
  const styles = useStyles();
  const { x, y } = project(place);
  const scale = scaleAt(canvas.zoom);
  return (
    <>
      <Terrain canvas={canvas}>
        {canvas.rings && (
          <Shape rings={canvas.rings} canvas={canvas} look="chosen" testID="place-map-outline" />
        )}
      </Terrain>
      <Labels labels={canvas.labels} />
      {!canvas.rings && (
        <ChosenPin
          place={place}
          style={{ left: (x - canvas.box[0]) * scale, top: (y - canvas.box[1]) * scale }}
        />
      )}
      <View style={styles.scale}>
        <ScaleBar camera={canvas.camera} />
      </View>
    </>
  );
}

StillMap.propTypes = { place: placeShape.isRequired, canvas: PropTypes.object.isRequired };

function captionOf({ boundary }, canvas) {
  const subject = boundary ? 'Approximate outline' : 'Where it is';
  return canvas?.hasStreets === false ? `${subject}. ${NO_STREETS}` : subject;
}

function LocatedCard({ place }) {
  const styles = useStyles();
  const navigation = useNavigation();
  // Drawn only once it has been measured, so it never delays the page's first paint.
  const { size, onLayout } = useViewSize();
  const canvas = usePlaceLocator(place, size);
  const caption = captionOf(place, canvas);
  return (
    <Tappable
      accessibilityHint="Opens the map"
      style={styles.card}
      onPress={() => navigation.push('MapFocus', { place: place.refNumber })}
      testID="place-map-card"
    >
      <View style={styles.map} onLayout={onLayout} aria-hidden testID="place-map">
        {canvas && <StillMap place={place} canvas={canvas} />}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" color="muted" style={styles.caption}>
          {caption}
        </AppText>
        <Icon name="expand-outline" />
      </View>
    </Tappable>
  );
}

LocatedCard.propTypes = { place: placeShape.isRequired };

/** A district's outline, or a place's pin, among its own streets. Tapping it opens the map there. */
export default function PlaceMapCard({ place }) {
  return place.lat === null ? null : <LocatedCard place={place} />;
}

PlaceMapCard.propTypes = { place: placeShape.isRequired };
