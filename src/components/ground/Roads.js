import { memo } from 'react';
import { roadWidth } from '../../domain/ground/roadWidths.js';
import { useMapColors } from '../../theme/useMapTheme.js';
import { canvasShape } from './canvasShape.js';
import Drawing from './Drawing.js';

/** From the bottom up: the layer, the kind of road whose width it takes, and its colours' name. */
const ROADS = [
  ['lane', 'lane', 'street'],
  ['street', 'street', 'street'],
  ['local', 'local', 'street'],
  ['state', 'state', 'mainRoad'],
  ['main', 'national', 'mainRoad'],
  ['national', 'national', 'highway'],
  ['freeway', 'interstate', 'freeway'],
  ['interstate', 'interstate', 'freeway'],
];
// A road this wide has a darker edge. A thinner one is all edge.
const EDGED_FROM = 1.5;
const EDGE = 0.7;
const FOOTSTEPS = [3, 4];
const DOTS = [0.1, 1.7];

function Roads({ canvas: { zoom, layers, road, guessedRoad } }) {
  const colors = useMapColors();
  const roads = ROADS.map(([layer, kind, color]) => {
    const width = roadWidth(kind, zoom);
    return { layer, color, width, isEdged: width >= EDGED_FROM };
  });
  const markWidth = Math.max(3.5, roadWidth('national', zoom));
  const mark = { stroke: colors.district, strokeOpacity: 0.7, width: markWidth };
  return (
    <>
      <Drawing
        of={layers.path}
        stroke={colors.path}
        width={roadWidth('path', zoom)}
        dashes={FOOTSTEPS}
      />
      {roads.map(({ layer, color, width, isEdged }) => (
        <Drawing
          key={layer}
          of={layers[layer]}
          stroke={colors[`${color}${isEdged ? 'Edge' : 'Thin'}`]}
          width={isEdged ? width + 2 * EDGE : width}
          testID={`map-layer-${layer}`}
        />
      ))}
      {roads
        .filter(({ isEdged }) => isEdged)
        .map(({ layer, color, width }) => (
          <Drawing key={layer} of={layers[layer]} stroke={colors[color]} width={width} />
        ))}
      <Drawing of={road} {...mark} testID="map-marked-road" />
      <Drawing
        of={guessedRoad}
        {...mark}
        dashes={DOTS.map((widths) => widths * markWidth)}
        testID="map-guessed-road"
      />
    </>
  );
}

Roads.propTypes = { canvas: canvasShape.isRequired };

export default memo(Roads);
