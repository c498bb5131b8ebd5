import PropTypes from 'prop-types';
import { STATE_NAMES } from '../../data/states.js';
import { firstFrame } from '../../domain/map/framing.js';
import { useOutlyingRegions } from '../../hooks/map/useMapQueries.js';
import Chip from '../common/Chip.js';
import Sheet from '../common/Sheet.js';
import Wrap from '../common/Wrap.js';

/** The parts of the country that are too far to drag to. `onChoose` is given a frame. */
export default function RegionsSheet({ onChoose, onClose }) {
  const regions = useOutlyingRegions();
  const goTo = (frame) => () => {
    onClose();
    onChoose(frame);
  };
  return (
    <Sheet title="Go to" onClose={onClose} testID="map-regions-sheet">
      <Wrap>
        <Chip label="Whole mainland" onPress={goTo(firstFrame())} testID="map-country" />
        {regions.map(({ stateCode, box }) => (
          <Chip
            key={stateCode}
            label={STATE_NAMES[stateCode]}
            onPress={goTo({ box })}
            testID={`map-region-${stateCode}`}
          />
        ))}
      </Wrap>
    </Sheet>
  );
}

RegionsSheet.propTypes = {
  onChoose: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
