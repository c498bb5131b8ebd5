import PropTypes from 'prop-types';
import { View } from 'react-native';
import { compassPoint } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Chip from '../common/Chip.js';
import Wrap from '../common/Wrap.js';

// Identify looks 35 degrees to either side, so eight points leave no gap.
const POINTS = [0, 45, 90, 135, 180, 225, 270, 315];
const LABEL = 'No compass here. Which way are you facing?';

export default function HeadingPicker({ degrees, onChange }) {
  return (
    <View>
      <AppText variant="label">{LABEL}</AppText>
      <Wrap role="radiogroup" aria-label={LABEL}>
        {POINTS.map((point) => (
          <Chip
            key={point}
            role="radio"
            label={compassPoint(point)}
            selected={point === degrees}
            onPress={() => onChange(point)}
            testID={`face-${compassPoint(point)}`}
          />
        ))}
      </Wrap>
    </View>
  );
}

HeadingPicker.propTypes = { degrees: PropTypes.number, onChange: PropTypes.func.isRequired };
