import PropTypes from 'prop-types';
import { useMapStore } from '../../store/mapStore.js';
import AppText from '../common/AppText.js';
import Chip from '../common/Chip.js';
import Sheet from '../common/Sheet.js';
import Wrap from '../common/Wrap.js';

const LAYER_LABELS = { places: 'Individual places', districts: 'Districts' };

export default function LayersSheet({ onClose }) {
  const { layers, toggleLayer } = useMapStore();
  return (
    <Sheet title="Show on the map" onClose={onClose} testID="map-layers-sheet">
      <Wrap>
        {Object.entries(LAYER_LABELS).map(([name, label]) => (
          <Chip
            key={name}
            role="checkbox"
            icon={layers[name] ? 'checkmark' : 'eye-off-outline'}
            label={label}
            selected={layers[name]}
            onPress={() => toggleLayer(name)}
            testID={`map-toggle-${name}`}
          />
        ))}
      </Wrap>
      <AppText variant="caption" color="muted">
        A gold pin with a star is a National Historic Landmark. Shaded shapes are districts. Their
        outlines are approximate, as are shores and boundaries, which fade out as you come close.
      </AppText>
    </Sheet>
  );
}

LayersSheet.propTypes = { onClose: PropTypes.func.isRequired };
