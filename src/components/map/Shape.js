import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { useMapColors } from '../../theme/useMapTheme.js';
import { ringsOnCanvas } from '../../domain/map/paths.js';
import { FIRST_STREET_ZOOM } from '../../domain/ground/sheets.js';
import { canvasShape } from '../ground/canvasShape.js';

const LOOKS = {
  district: { fillOpacity: 0.16, strokeOpacity: 0.6, strokeWidth: 1.2 },
  chosen: { fillOpacity: 0.14, strokeWidth: 2.5 },
};
// Among the streets, districts lie several deep and must not hide the way.
const AMONG_STREETS = { fillOpacity: 0.06 };

/** Shaded rings, holes and all, inside Terrain. */
export default function Shape({ rings, canvas, look, testID }) {
  const { district } = useMapColors();
  return (
    <Path
      d={ringsOnCanvas(rings, canvas)}
      fill={district}
      stroke={district}
      fillRule="evenodd"
      strokeLinejoin="round"
      strokeLinecap="round"
      testID={testID}
      {...LOOKS[look]}
      {...(canvas.zoom >= FIRST_STREET_ZOOM && AMONG_STREETS)}
    />
  );
}

Shape.propTypes = {
  rings: PropTypes.array.isRequired,
  canvas: canvasShape.isRequired,
  look: PropTypes.oneOf(Object.keys(LOOKS)).isRequired,
  testID: PropTypes.string,
};
