import { Text, View } from 'react-native';
import { useStyles } from '../../styles/ScaleBar_styles.js';
import { scaleBarFor } from '../../domain/map/scaleBar.js';
import { cameraShape } from './mapShapes.js';

const WIDEST = 90;

export default function ScaleBar({ camera }) {
  const styles = useStyles();
  const { label, width } = scaleBarFor(camera, WIDEST);
  return (
    <View style={styles.scale} aria-hidden>
      <Text style={styles.label} allowFontScaling={false} testID="map-scale">
        {label}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

ScaleBar.propTypes = { camera: cameraShape.isRequired };
