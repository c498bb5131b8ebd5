import PropTypes from 'prop-types';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { STATE_NAMES } from '../../data/states.js';
import { useInsets } from '../../hooks/map/useInsets.js';
import { useStyles } from '../../styles/Insets_styles.js';
import { useMapColors } from '../../theme/useMapTheme.js';
import AppText from '../common/AppText.js';
import Tappable from '../common/Tappable.js';
import Drawing from '../ground/Drawing.js';
import { mapShape } from './mapShapes.js';

/** Small maps of far states, as an atlas sets beside the mainland. A tap goes there. */
export default function Insets({ map, row }) {
  const styles = useStyles();
  const colors = useMapColors();
  const insets = useInsets(map, row);
  if (insets.length === 0) return null;
  return (
    <View style={styles.row}>
      {insets.map(({ stateCode, box, size, outline }) => (
        <Tappable
          key={stateCode}
          aria-label={`Go to ${STATE_NAMES[stateCode]}`}
          style={styles.inset}
          onPress={() => map.jumpTo({ box })}
          testID={`map-inset-${stateCode}`}
        >
          <View style={[styles.sea, { backgroundColor: colors.water }]} aria-hidden>
            <Svg {...size}>
              <Drawing of={outline} fill={colors.land} stroke={colors.stateLine} width={0.5} />
            </Svg>
          </View>
          <AppText variant="tab" maxFontSizeMultiplier={1.3} style={styles.name}>
            {STATE_NAMES[stateCode]}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

Insets.propTypes = {
  map: mapShape.isRequired,
  row: PropTypes.oneOf(['above', 'below']).isRequired,
};
