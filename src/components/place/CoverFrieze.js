import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { opacity } from '../../theme/sizes.js';
import { useColors } from '../../theme/useTheme.js';

const TILE = { width: 240, height: 110 };
const TILE_COUNT = 5;

const repeated = (count, step, shape) =>
  Array.from({ length: count }, (_, index) => shape(index * step)).join('');
const windows = (x, y, count) => repeated(count, 13, (dx) => `M${x + dx} ${y}h6v10h-6z`);
const arch = (x) => `M${x + 8} 100V82a22 22 0 0 1 44 0v18`;
const tree = (x, y) => `M${x} ${y}v-12m0 0a11 13 0 1 1 .1 0`;
const waves = (y) => `M0 ${y}${'q10-7 20 0t20 0'.repeat(6)}`;

// Each is one tile of a repeating border, so that it reads as ornament and not as the place.
const DRAWINGS = {
  street:
    'M0 100h240M6 100V58l24-20 24 20v42M25 100V86h10v14M54 100V34h48v66M51 34h54M54 28h48' +
    'M110 100V52l11-40 11 40v48M110 52h22M117 72v-8l4-5 4 5v8zM132 68h22l8 12v20' +
    `M168 62l34-16 34 16zM168 68h68${repeated(5, 14, (dx) => `M${174 + dx} 68v32`)}` +
    `${windows(20, 62, 2)}${windows(62, 44, 3)}${windows(62, 62, 3)}${windows(62, 80, 3)}`,
  viaduct: `M0 100h240M0 52h240M0 40h240${repeated(20, 12, (x) => `M${x} 40v12`)}${repeated(4, 60, arch)}`,
  hills: `M0 100h240M0 78q40-52 90-14t150 14M110 74q50-62 112 10${tree(36, 100)}${tree(62, 100)}${tree(186, 100)}`,
  water: `${waves(88)}${waves(100)}M84 72h72l-12 12H96zM120 72V14l34 50h-34M114 26L90 64h24z`,
};
const DRAWING_OF_KIND = {
  building: 'street',
  district: 'street',
  structure: 'viaduct',
  ship: 'water',
};

/** The line drawing on the cover of a place with no photograph, like a stamp on a book's cloth. */
function CoverFrieze({ kind }) {
  const colors = useColors();
  const { width, height } = TILE;
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${width * TILE_COUNT} ${height}`}
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Path
          key={index}
          d={DRAWINGS[DRAWING_OF_KIND[kind] ?? 'hills']}
          transform={`translate(${index * width})`}
          fill="none"
          stroke={colors.onHeaderMuted}
          strokeOpacity={opacity.disabled}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

CoverFrieze.propTypes = { kind: PropTypes.string.isRequired };

export default memo(CoverFrieze);
