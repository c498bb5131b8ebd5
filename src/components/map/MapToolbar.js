import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStyles } from '../../styles/MapControls_styles.js';
import { useColors } from '../../theme/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import IconButton from '../common/IconButton.js';
import Tappable from '../common/Tappable.js';
import LayersSheet from './LayersSheet.js';
import { locationShape, mapShape } from './mapShapes.js';
import RegionsSheet from './RegionsSheet.js';

/** The row under the thumb: layers, far regions, the list of what is in view, and My position. */
export default function MapToolbar({ map, location }) {
  const styles = useStyles();
  const colors = useColors();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  function locate() {
    map.choose(null);
    location.seek();
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.tools}>
        <IconButton
          icon="layers-outline"
          label="Layers"
          onPress={() => setSheet('layers')}
          testID="map-layers"
        />
        <IconButton
          icon="earth-outline"
          label="Go to the whole country, Alaska, Hawaii or a territory"
          onPress={() => setSheet('regions')}
          testID="map-regions"
        />
      </View>
      <Tappable style={styles.list} onPress={() => map.camera && map.listArea()} testID="map-list">
        <Icon name="list" color="onPrimary" />
        <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1.3} style={styles.label}>
          List this area
        </AppText>
      </Tappable>
      <Tappable
        aria-label="My position"
        aria-busy={location.isSeeking}
        style={styles.locate}
        onPress={() => map.camera && locate()}
        testID="map-locate"
      >
        {location.isSeeking ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          <Icon name={location.position ? 'navigate' : 'navigate-outline'} size="large" />
        )}
      </Tappable>
      {sheet === 'layers' && <LayersSheet map={map} onClose={close} />}
      {sheet === 'regions' && <RegionsSheet onChoose={map.jumpTo} onClose={close} />}
    </View>
  );
}

MapToolbar.propTypes = { map: mapShape.isRequired, location: locationShape.isRequired };
