import PropTypes from 'prop-types';
import { useMapColors } from '../../theme/useMapTheme.js';
import Drawing from './Drawing.js';

/** Veils everything but one state, and outlines it. */
export default function MarkedState({ state, width, height }) {
  const colors = useMapColors();
  const { path, scale } = state;
  const everything = `M0,0H${width / scale}V${height / scale}H0Z`;
  return (
    <>
      <Drawing
        of={{ path: everything + path, scale }}
        fill={colors.veil}
        fillOpacity={0.5}
        fillRule="evenodd"
      />
      <Drawing
        of={state}
        stroke={colors.district}
        strokeOpacity={0.8}
        width={1.6}
        testID="map-marked-state"
      />
    </>
  );
}

MarkedState.propTypes = {
  state: PropTypes.shape({ path: PropTypes.string, scale: PropTypes.number }).isRequired,
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
};
