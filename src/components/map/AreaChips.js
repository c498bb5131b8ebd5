import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { STATE_NAMES } from '../../data/states.js';
import { useOutlyingRegions } from '../../hooks/map/useMapQueries.js';
import { styles } from '../../styles/MapControls_styles.js';
import Chip from '../common/Chip.js';
import { mapShape } from './mapShapes.js';

/** The list of what is in view, and one tap to Alaska, Hawaii or a territory. */
export default function AreaChips({ map, offersRegions }) {
  const regions = useOutlyingRegions();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chipBar}
      contentContainerStyle={styles.chips}
    >
      <Chip icon="list" label="List this area" selected onPress={map.listArea} testID="map-list" />
      {offersRegions &&
        regions.map(({ stateCode, box }) => (
          <Chip
            key={stateCode}
            label={STATE_NAMES[stateCode]}
            onPress={() => map.showRegion(box)}
            testID={`map-region-${stateCode}`}
          />
        ))}
    </ScrollView>
  );
}

AreaChips.propTypes = { map: mapShape.isRequired, offersRegions: PropTypes.bool };
