import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/Passport_styles.js';
import AppText from '../common/AppText.js';
import Chip from '../common/Chip.js';
import Icon from '../common/Icon.js';
import Sheet from '../common/Sheet.js';
import Tappable from '../common/Tappable.js';
import Wrap from '../common/Wrap.js';

const NOT_SET = 'Not set';

/** One of a fixed list, or none, chosen in a sheet. */
export default function ChoiceField({ label, value, choices, onChange, testID }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  function choose(choice) {
    onChange(choice);
    setIsOpen(false);
  }
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Tappable
        aria-label={`${label}: ${value ?? NOT_SET}`}
        style={styles.choice}
        onPress={() => setIsOpen(true)}
        testID={testID}
      >
        <AppText color={value ? 'ink' : 'muted'} style={styles.choiceText}>
          {value ?? NOT_SET}
        </AppText>
        <Icon name="chevron-down" color="muted" />
      </Tappable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Wrap role="radiogroup" aria-label={label}>
            {[null, ...choices].map((choice) => (
              <Chip
                key={choice}
                role="radio"
                label={choice ?? NOT_SET}
                selected={choice === value}
                onPress={() => choose(choice)}
              />
            ))}
          </Wrap>
        </Sheet>
      )}
    </View>
  );
}

ChoiceField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string,
  choices: PropTypes.arrayOf(PropTypes.string).isRequired,
  onChange: PropTypes.func.isRequired,
  testID: PropTypes.string,
};
