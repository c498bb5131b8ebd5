import PropTypes from 'prop-types';
import { useMapStore } from '../../store/mapStore.js';
import AppText from '../common/AppText.js';
import Chip from '../common/Chip.js';
import Sheet from '../common/Sheet.js';
import Wrap from '../common/Wrap.js';
import { mapShape } from './mapShapes.js';

const LAYER_LABELS = { places: 'Individual places', districts: 'Districts' };

const Toggle = ({ isOn, ...chipProps }) => (
  <Chip
    role="checkbox"
    icon={isOn ? 'checkmark' : 'eye-off-outline'}
    selected={isOn}
    {...chipProps}
  />
);

Toggle.propTypes = { isOn: PropTypes.bool.isRequired };

export default function LayersSheet({ map, onClose }) {
  const { layers, toggleLayer } = useMapStore();
  return (
    <Sheet title="Show on the map" onClose={onClose} testID="map-layers-sheet">
      <Wrap>
        {Object.entries(LAYER_LABELS).map(([name, label]) => (
          <Toggle
            key={name}
            label={label}
            isOn={layers[name]}
            onPress={() => toggleLayer(name)}
            testID={`map-toggle-${name}`}
          />
        ))}
        {map.focus.onlyIds && (
          <Toggle
            label="All other listed places"
            isOn={map.showsOthers}
            onPress={() => map.setShowsOthers(!map.showsOthers)}
            testID="map-toggle-others"
          />
        )}
      </Wrap>
      <AppText variant="caption" color="muted">
        A gold pin with a star is a National Historic Landmark, and a green tick marks a place that
        you have visited. Shaded shapes are districts, whose outlines are approximate. Tap a
        numbered highway for the places along it.
      </AppText>
    </Sheet>
  );
}

LayersSheet.propTypes = { map: mapShape.isRequired, onClose: PropTypes.func.isRequired };
