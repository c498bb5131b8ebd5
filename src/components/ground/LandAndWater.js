import { Fragment, memo } from 'react';
import { G, Rect } from 'react-native-svg';
import { FILLS, TIDAL_RIVER_WIDTH } from '../../domain/ground/sheets.js';
import { useMapColors } from '../../theme/useMapTheme.js';
import { clamp } from '../../utils/clamp.js';
import { canvasShape } from './canvasShape.js';
import Drawing from './Drawing.js';

/** From 0 at one zoom to 1 at another. */
const ramp = (zoom, from, to) => clamp((zoom - from) / (to - from), 0, 1);

const PALEST = 0.4;

function LandAndWater({ canvas: { zoom, layers, state, hasTrueShores } }) {
  const colors = useMapColors();
  // Close up, water that is only good to a kilometre is a pale wash, not a shore to walk by.
  const roughness = 1 - (1 - PALEST) * ramp(zoom, 12, 14);
  const looks = {
    abroad: { fill: colors.abroad },
    land: { fill: state ? colors.otherStates : colors.land },
    roughWater: { fillOpacity: roughness },
  };
  return (
    <>
      <Rect
        width="100%"
        height="100%"
        fill={colors.water}
        fillOpacity={hasTrueShores ? 1 : roughness}
      />
      {FILLS.map(({ name, isWater }) => (
        <Fragment key={name}>
          <Drawing
            of={layers[name]}
            fill={isWater ? colors.water : colors.land}
            testID={`map-layer-${name}`}
            {...looks[name]}
          />
          {name === 'land' && <Drawing of={state} fill={colors.land} />}
        </Fragment>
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
      <Drawing of={layers.tidalRivers} stroke={colors.water} width={TIDAL_RIVER_WIDTH} />
      <Drawing
        of={state}
        stroke={colors.district}
        strokeOpacity={0.75}
        width={1.4}
        testID="map-marked-state"
      />
    </>
  );
}

LandAndWater.propTypes = { canvas: canvasShape.isRequired };

export default memo(LandAndWater);
