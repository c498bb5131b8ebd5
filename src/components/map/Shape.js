import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { useMapColors } from '../../theme/useMapTheme.js';
import { clamp } from '../../utils/clamp.js';
import { ringsOnCanvas } from '../../domain/map/paths.js';
import { canvasShape } from '../ground/canvasShape.js';

const LOOKS = {
  district: { strokeOpacity: 0.6, strokeWidth: 1.2 },
  chosen: { strokeWidth: 2.5 },
};

/** Districts overlap and are wider than the screen at a walk, so close up their tint is faint. */
const tintAt = (zoom) => 0.16 - 0.115 * clamp((zoom - 11.5) / 3, 0, 1);

/** Shaded rings, holes and all, inside Terrain. */
export default function Shape({ rings, canvas, look, testID }) {
  const { district } = useMapColors();
  return (
    <Path
      d={ringsOnCanvas(rings, canvas)}
      fill={district}
      fillOpacity={tintAt(canvas.zoom)}
      stroke={district}
      fillRule="evenodd"
      strokeLinejoin="round"
      strokeLinecap="round"
      testID={testID}
      {...LOOKS[look]}
    />
  );
}

Shape.propTypes = {
  rings: PropTypes.array.isRequired,
  canvas: canvasShape.isRequired,
  look: PropTypes.oneOf(Object.keys(LOOKS)).isRequired,
  testID: PropTypes.string,
};
