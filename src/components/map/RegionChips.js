import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { STATE_NAMES } from '../../data/states.js';
import { useOutlyingRegions } from '../../hooks/useMapQueries.js';
import { styles } from '../../styles/MapControls_styles.js';
import Chip from '../common/Chip.js';

/** One tap to Alaska, Hawaii or a territory. */
export default function RegionChips({ onChoose }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.regions}
      contentContainerStyle={styles.regionChips}
    >
      {useOutlyingRegions().map(({ stateCode, box }) => (
        <Chip
          key={stateCode}
          label={STATE_NAMES[stateCode]}
          onPress={() => onChoose(box)}
          testID={`map-region-${stateCode}`}
        />
      ))}
    </ScrollView>
  );
}

RegionChips.propTypes = { onChoose: PropTypes.func.isRequired };
