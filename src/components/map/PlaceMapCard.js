import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePlaceLocator } from '../../hooks/map/usePlaceLocator.js';
import { useViewSize } from '../../hooks/common/useViewSize.js';
import { useStyles } from '../../styles/PlaceMapCard_styles.js';
import { project, scaleAt } from '../../domain/map/mercator.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import { placeShape } from '../place/placeShape.js';
import { ChosenPin } from './MarkerLayer.js';
import ScaleBar from './ScaleBar.js';
import Shape from './Shape.js';
import Terrain from './Terrain.js';

function StillMap({ place }) {
  const styles = useStyles();
  // Drawn only once it has been measured, so it never delays the page's first paint.
  const { size, onLayout } = useViewSize();
  const canvas = usePlaceLocator(place, size);
  const { x, y } = project(place);
  const scale = canvas && scaleAt(canvas.zoom);
  return (
    <View style={styles.map} onLayout={onLayout} aria-hidden testID="place-map">
      {canvas && (
        <>
          <Terrain canvas={canvas}>
            <Shape
              rings={canvas.rings}
              canvas={canvas}
              look={place.boundary ? 'chosen' : 'state'}
              testID="place-map-outline"
            />
          </Terrain>
          {!place.boundary && (
            <ChosenPin
              place={place}
              style={{ left: (x - canvas.box[0]) * scale, top: (y - canvas.box[1]) * scale }}
            />
          )}
          <View style={styles.scale}>
            <ScaleBar camera={canvas.camera} />
          </View>
        </>
      )}
    </View>
  );
}

StillMap.propTypes = { place: placeShape.isRequired };

/** A district's outline, or a place's pin in its state. Tapping it opens the map there. */
export default function PlaceMapCard({ place }) {
  const styles = useStyles();
  const navigation = useNavigation();
  if (place.lat === null) return null;

  const caption = place.boundary ? 'Approximate outline' : `Where it is in ${place.state}`;
  return (
    <Tappable
      aria-label={`${caption}. Open the map`}
      style={styles.card}
      onPress={() => navigation.push('MapFocus', { place: place.refNumber })}
      testID="place-map-card"
    >
      <StillMap place={place} />
      <View style={styles.footer}>
        <AppText variant="caption" color="muted" style={styles.caption}>
          {caption}
        </AppText>
        <Icon name="expand-outline" />
      </View>
    </Tappable>
  );
}

PlaceMapCard.propTypes = { place: placeShape.isRequired };
