import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { useStyles } from '../../styles/MapCanvas_styles.js';
import { useMapColors } from '../../theme/useMapTheme.js';
import { projectRings } from '../../domain/map/mercator.js';
import { canvasShape } from '../ground/canvasShape.js';
import Labels from '../ground/Labels.js';
import Terrain from '../ground/Terrain.js';
import Shape from './Shape.js';

/** Everything on the bundled map that lies beneath the markers. */
export default function MapCanvas({ canvas, shapes, chosenBoundary, style }) {
  const styles = useStyles();
  const colors = useMapColors();
  const districts = useMemo(
    () =>
      shapes.map(({ refNumber, rings }) => (
        <Shape
          key={refNumber}
          rings={rings}
          canvas={canvas}
          look="district"
          testID={`map-shape-${refNumber}`}
        />
      )),
    [shapes, canvas],
  );
  return (
    <View style={[styles.canvas, style]} aria-hidden>
      <Terrain canvas={canvas} districts={districts}>
        {chosenBoundary && (
          <Shape rings={projectRings(chosenBoundary)} canvas={canvas} look="chosen" />
        )}
        <Path
          d={canvas.dots}
          stroke={colors.district}
          strokeOpacity={0.45}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Terrain>
      <Labels labels={canvas.labels} />
    </View>
  );
}

MapCanvas.propTypes = {
  canvas: canvasShape.isRequired,
  shapes: PropTypes.array.isRequired,
  chosenBoundary: PropTypes.object,
  style: PropTypes.any,
};
