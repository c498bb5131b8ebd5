import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useMapColors } from '../../theme/useMapTheme.js';
import { clamp } from '../../utils/clamp.js';
import { scaleAt } from '../../domain/map/mercator.js';
import { gridPath } from '../../domain/map/paths.js';
import { canvasShape } from './mapShapes.js';

/** From 0 at one zoom to 1 at another. */
const ramp = (zoom, from, to) => clamp((zoom - from) / (to - from), 0, 1);

// About 600 m, in units: the width of the land that is drawn under a building.
const FOOTING = 20000;

function strokesAt(zoom, colors) {
  return {
    shallows: { layer: 'land', stroke: colors.shallows, width: 3 + zoom },
    abroad: { layer: 'abroad', fill: colors.abroad },
    land: { layer: 'land', fill: colors.land },
    counties: { layer: 'counties', stroke: colors.countyLine, width: 1 },
    rivers: {
      layer: 'rivers',
      stroke: colors.river,
      width: 1.2 * ramp(zoom, 10, 9),
    },
    lakes: { layer: 'lakes', fill: colors.water },
    states: { layer: 'states', stroke: colors.stateLine, width: 0.6 + ramp(zoom, 3, 8) },
  };
}

function TileLayer({ tiles, layer, fill = 'none', stroke, width }) {
  return tiles
    .filter(({ paths }) => paths[layer] && width !== 0)
    .map(({ key, left, top, scale, paths }) => (
      <Path
        key={key}
        d={paths[layer]}
        transform={`matrix(${scale} 0 0 ${scale} ${left} ${top})`}
        fill={fill}
        fillRule="evenodd"
        stroke={stroke}
        strokeWidth={width && width / scale}
        strokeLinejoin="round"
      />
    ));
}

const Outlines = memo(function Outlines({ canvas, width, height }) {
  const colors = useMapColors();
  const { box, zoom, tiles, footings } = canvas;
  // Shores and boundaries are only good to about a kilometre. Among the streets they would put
  // pins in the sea, so they fade into squared paper.
  const paper = ramp(zoom, 11.5, 14);
  return (
    <>
      <Rect width={width} height={height} fill={colors.water} />
      {paper < 1 &&
        Object.entries(strokesAt(zoom, colors)).map(([name, stroke]) => (
          <G key={name} testID={`map-layer-${name}`}>
            <TileLayer tiles={tiles} {...stroke} />
            {name === 'land' && footings ? (
              <Path
                d={footings}
                stroke={colors.land}
                strokeWidth={FOOTING * scaleAt(zoom)}
                strokeLinecap="round"
                testID="map-footings"
              />
            ) : null}
          </G>
        ))}
      {paper > 0 && (
        <>
          <Rect width={width} height={height} fill={colors.land} fillOpacity={paper} />
          <Path d={gridPath(box, zoom)} stroke={colors.grid} strokeOpacity={paper} />
        </>
      )}
    </>
  );
});

Outlines.propTypes = {
  canvas: canvasShape.isRequired,
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
};

/** Water, land and boundaries. Children are drawn over them, in points from the canvas's corner. */
export default function Terrain({ canvas, children }) {
  const [left, top, right, bottom] = canvas.box;
  const scale = scaleAt(canvas.zoom);
  const size = { width: (right - left) * scale, height: (bottom - top) * scale };
  return (
    <Svg {...size}>
      <Outlines canvas={canvas} {...size} />
      {children}
    </Svg>
  );
}

Terrain.propTypes = { canvas: canvasShape.isRequired, children: PropTypes.node };
