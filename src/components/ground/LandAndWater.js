import { memo } from 'react';
import { G, Rect } from 'react-native-svg';
import { FILLS } from '../../domain/ground/sheets.js';
import { useMapColors } from '../../theme/useMapTheme.js';
import { clamp } from '../../utils/clamp.js';
import { canvasShape } from './canvasShape.js';
import Drawing from './Drawing.js';

/** From 0 at one zoom to 1 at another. */
const ramp = (zoom, from, to) => clamp((zoom - from) / (to - from), 0, 1);

const PALEST = 0.4;

function LandAndWater({ canvas: { zoom, layers, hasTrueShores } }) {
  const colors = useMapColors();
  // Close up, water that is only good to a kilometre is a pale wash, not a shore to walk by.
  const roughness = 1 - (1 - PALEST) * ramp(zoom, 12, 14);
  const fillOf = ({ name, isWater }) => (isWater ? colors.water : (colors[name] ?? colors.land));
  return (
    <>
      <Rect
        width="100%"
        height="100%"
        fill={colors.water}
        fillOpacity={hasTrueShores ? 1 : roughness}
      />
      {FILLS.map((layer) => (
        <Drawing
          key={layer.name}
          of={layers[layer.name]}
          fill={fillOf(layer)}
          fillOpacity={layer.name === 'roughWater' ? roughness : 1}
          testID={`map-layer-${layer.name}`}
        />
      ))}
      <Drawing
        of={layers.counties}
        stroke={colors.countyLine}
        strokeOpacity={ramp(zoom, 12, 11)}
        width={0.8}
      />
      <Drawing
        of={layers.rivers}
        stroke={colors.water}
        width={(0.7 + ramp(zoom, 5, 8)) * ramp(zoom, 10, 9)}
      />
      <G testID="map-layer-states">
        <Drawing
          of={layers.borders}
          stroke={colors.stateLine}
          strokeOpacity={1 - 0.6 * ramp(zoom, 10, 13)}
          width={0.6 + 0.8 * ramp(zoom, 3, 8)}
        />
      </G>
    </>
  );
}

LandAndWater.propTypes = { canvas: canvasShape.isRequired };

export default memo(LandAndWater);
