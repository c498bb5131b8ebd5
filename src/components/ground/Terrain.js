import PropTypes from 'prop-types';
import Svg from 'react-native-svg';
import { scaleAt } from '../../domain/map/mercator.js';
import { canvasShape } from './canvasShape.js';
import LandAndWater from './LandAndWater.js';
import Roads from './Roads.js';

/**
 * Land, water and roads. `districts` are drawn under the roads and children over them, in points
 * from the canvas's corner.
 */
export default function Terrain({ canvas, districts, children }) {
  const [left, top, right, bottom] = canvas.box;
  const scale = scaleAt(canvas.zoom);
  const size = { width: (right - left) * scale, height: (bottom - top) * scale };
  return (
    <Svg {...size}>
      {canvas.layers && <LandAndWater canvas={canvas} />}
      {districts}
      {canvas.layers && <Roads canvas={canvas} />}
      {children}
    </Svg>
  );
}

Terrain.propTypes = {
  canvas: canvasShape.isRequired,
  districts: PropTypes.node,
  children: PropTypes.node,
};
